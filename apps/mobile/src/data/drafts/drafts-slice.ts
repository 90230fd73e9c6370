import { createSlice } from '@reduxjs/toolkit';

// SCAFFOLD
const initialState: { items: { userId: string }[] } = { items: [] };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {},
  selectors: {
    selectDraftCount: (state, userId: string | null) =>
      state.items.filter(draft => draft.userId === userId).length,
  },
});

export const { selectDraftCount } = draftsSlice.selectors;

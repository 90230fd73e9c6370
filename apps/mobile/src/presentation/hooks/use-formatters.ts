import { DEFAULT_LANGUAGE } from '@tebdila/domain/languages';
import { createContext, use } from 'react';

import { createFormatters, type Formatters } from '../../i18n/formatters';

export const FormattersContext = createContext(createFormatters(DEFAULT_LANGUAGE));

export function useFormatters(): Formatters {
  return use(FormattersContext);
}

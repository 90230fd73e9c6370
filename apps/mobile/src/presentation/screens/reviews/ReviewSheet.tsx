import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_REVIEW_COMMENT_LENGTH } from '@tebdila/domain/limits';
import type { Reservation } from '@tebdila/domain/schemas/reservation';
import { reviewFormSchema } from '@tebdila/domain/schemas/review';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCreateReviewMutation } from '../../../data/api/reservations-api';
import { saveReviewDraft, selectReviewDraft } from '../../../data/deals/deals-slice';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { Confetti } from '../../components/feedback/Confetti';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { FormTextField } from '../../components/forms/FormTextField';
import { Column } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { Avatar } from '../../components/member/Avatar';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import { SIZES } from '../../theme/metrics';
import { StarPicker } from './StarPicker';

interface ReviewSheetProps {
  reservation: Reservation;
  /** Celebrates a deal that was completed a moment ago. */
  isNewlyCompleted?: boolean;
  onClose: () => void;
}

function ReviewForm({ reservation, onClose }: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { formatFieldError } = useFormatters();
  const [createReview, { isLoading, error }] = useCreateReviewMutation();
  const { id: reservationId, listingId } = reservation;
  const draft = useAppSelector(state => selectReviewDraft(state, reservationId));
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: { stars: draft?.stars ?? 0, comment: draft?.comment ?? '' },
  });
  const { field: starsField, fieldState } = useController({ control, name: 'stars' });

  useEffect(() => {
    return () => {
      dispatch(saveReviewDraft({ reservationId, ...getValues() }));
    };
  }, [dispatch, getValues, reservationId]);

  const submitReview = handleSubmit(async values => {
    const { data: review } = await createReview({ ...values, listingId });
    if (review) {
      onClose();
      showToast({ message: t('review.published') });
    }
  });

  return (
    <>
      <StarPicker
        value={starsField.value}
        error={formatFieldError(fieldState.error?.message)}
        onChange={starsField.onChange}
      />
      <FormTextField
        control={control}
        name="comment"
        label={t('review.comment')}
        placeholder={t('review.commentPlaceholder')}
        hint={t('review.publicAndFinal')}
        lengthLimit={MAX_REVIEW_COMMENT_LENGTH}
        multiline
      />
      <ErrorNotice error={error} />
      <Button label={t('review.submit')} isLoading={isLoading} onPress={submitReview} />
    </>
  );
}

export function ReviewSheet({
  reservation,
  isNewlyCompleted = false,
  onClose,
}: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  const { listing, otherMember } = reservation;
  return (
    <Sheet
      title={t(isNewlyCompleted ? 'review.dealDone' : 'deals.actions.review')}
      subtitle={listing.title}
      headerStart={<Thumbnail url={listing.photo} />}
      onClose={onClose}
    >
      <Column gap="sm" style={styles.member}>
        <Avatar member={otherMember} size={SIZES.control} />
        <Text variant="button" isCentered>
          {t('review.question', { name: formatMemberName(otherMember) })}
        </Text>
      </Column>
      <ReviewForm key={reservation.id} reservation={reservation} onClose={onClose} />
      {isNewlyCompleted && <Confetti />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ member: { alignItems: 'center' } });

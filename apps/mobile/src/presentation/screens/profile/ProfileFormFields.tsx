import type { ProfileFields } from '@tebdila/domain/schemas/user';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { FieldGroup } from '../../components/forms/FieldGroup';
import { FormTextField } from '../../components/forms/FormTextField';
import { WilayaSheet } from '../../components/location/WilayaSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

function WilayaField(): ReactElement {
  const { t } = useTranslation();
  const { formatWilaya, formatFieldError, joinParts } = useFormatters();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field, fieldState } = useController<Partial<ProfileFields>, 'wilaya'>({ name: 'wilaya' });
  const wilayaName = field.value === undefined ? t('wilaya.pickTitle') : formatWilaya(field.value);

  return (
    <FieldGroup label={t('wilaya.label')} error={formatFieldError(fieldState.error?.message)}>
      <Touchable
        aria-label={joinParts(t('wilaya.label'), wilayaName)}
        onPress={() => setIsSheetOpen(true)}
        style={styles.select}
      >
        <Icon name="map-pin" size={20} color="muted" />
        <Text variant="input" style={styles.value}>
          {wilayaName}
        </Text>
        <Icon name="chevron-down" size={20} color="muted" />
      </Touchable>
      {isSheetOpen && (
        <WilayaSheet
          title={t('wilaya.pickTitle')}
          value={field.value ?? null}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldGroup>
  );
}

/** The form's `displayName` and `wilaya`. */
export function ProfileFormFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFields>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        startAdornment={<Icon name="user-round" size={20} color="muted" />}
      />
      <WilayaField />
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  select: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 15,
    borderRadius: RADII.field,
    backgroundColor: colors.field,
  },
  value: { flex: 1 },
}));

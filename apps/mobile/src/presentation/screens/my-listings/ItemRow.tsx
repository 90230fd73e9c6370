import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { SPACING } from '../../theme/metrics';

const THUMBNAIL_SIZE = 76;

interface ItemRowProps {
  title: string;
  photoUri: string | undefined;
  onPress: () => void;
  endAction: ReactNode;
  /** The lines under the title. */
  children: ReactNode;
}

/** The card of a listing or a draft. */
export function ItemRow({ title, photoUri, onPress, endAction, children }: ItemRowProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <Thumbnail url={photoUri} size={THUMBNAIL_SIZE} />
        <Column gap="xs" isFlexible>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </Column>
      </Touchable>
      {endAction}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md, paddingEnd: SPACING.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

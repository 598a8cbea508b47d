import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DividedList } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { ConnectionRow, ConnectionRowSkeletons } from '../../components/transit/ConnectionRow';
import type { Connection } from '../../domain/timetable/types';
import { useAppDispatch } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import { RADIUS, SPACING } from '../../theme/tokens';
import { HeroCard } from './HeroCard';
import type { OfferState } from './useOfferStates';

interface LeadingDestinationProps {
  content: OfferState['content'];
  onOpenConnection(connection: Connection): void;
  onSearch(): void;
}

const HERO_CARD_HEIGHT = 164;

/** The next three connections to one destination. */
export function LeadingDestination({ content, onOpenConnection, onSearch }: LeadingDestinationProps): ReactElement {
  const { t } = useTranslation(['transit', 'home']);
  const dispatch = useAppDispatch();
  if (content.status === 'empty' && content.hasHiddenBoats) {
    const action = { label: t('includeBoats'), onPress: () => dispatch(updateSettings({ boatsIncluded: true })) };
    return <EmptyState illustration="boat" title={t('onlyByBoat')} action={action} />;
  }
  if (content.status === 'empty') {
    return (
      <EmptyState
        illustration="signpost"
        title={t('noConnections')}
        action={{ label: t('home:search'), onPress: onSearch }}
      />
    );
  }
  if (content.status !== 'ready') {
    return (
      <Skeleton>
        <View style={{ gap: SPACING.small }}>
          <SkeletonBlock height={HERO_CARD_HEIGHT} radius={RADIUS.hero} />
          <ConnectionRowSkeletons rowCount={2} />
        </View>
      </Skeleton>
    );
  }
  return (
    <View style={{ gap: SPACING.small }}>
      <HeroCard content={content} onPress={onOpenConnection} />
      <DividedList>
        {content.rows.map((connection) => (
          <ConnectionRow key={connection.id} connection={connection} onPress={onOpenConnection} />
        ))}
      </DividedList>
    </View>
  );
}

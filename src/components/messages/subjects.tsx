// What a message can be about. Every kind of subject is defined in this module.
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { StyleSheet } from 'react-native';
import {
  useGetClassifiedAdQuery,
  useGetRunQuery,
  type ChatMessage,
  type SubjectReference,
  type UserSummary,
} from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import type { RootParamList } from '../../navigation/types';
import { radii, spacing } from '../../styles/tokens';
import { formatShortDate, formatWallTime } from '../../utils/dates';
import { formatPrice } from '../../utils/prices';
import { joinDetails } from '../../utils/text';
import { ClassifiedAdPicture } from '../classifieds/ClassifiedAdPicture';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Surface } from '../common/Surface';

export type MessageSubject = NonNullable<ChatMessage['subject']>;

interface LoadedSubject {
  subject: MessageSubject;
  /** The user to message about it. It names the recipient of a new thread offline. */
  owner: UserSummary | null;
}

export function getSubjectReference({
  runId,
  classifiedAdId,
}: RootParamList['Thread']): SubjectReference | null {
  if (classifiedAdId) {
    return { kind: 'classified_ad', id: classifiedAdId };
  }
  return runId ? { kind: 'run', id: runId } : null;
}

/** Loads the subject of a message that the server has not stored yet. */
export function useSubject(
  reference: SubjectReference | null,
): LoadedSubject | null {
  const run = useGetRunQuery(
    reference?.kind === 'run' ? { runId: reference.id } : skipToken,
    { refetchOnMountOrArgChange: false },
  ).currentData;
  const ad = useGetClassifiedAdQuery(
    reference?.kind === 'classified_ad' ? { adId: reference.id } : skipToken,
    { refetchOnMountOrArgChange: false },
  ).currentData;
  if (ad) {
    return { subject: { ...ad, kind: 'classified_ad' }, owner: ad.seller };
  }
  return run
    ? { subject: { ...run, kind: 'run' }, owner: run.organiser }
    : null;
}

interface SubjectCardProps {
  subject: MessageSubject;
  /** Adds a remove button, for the subject of a draft. */
  onRemove?: () => void;
}

export function SubjectCard({ subject, onRemove }: SubjectCardProps) {
  const navigation = useNavigation();
  const removeButton = onRemove && (
    <IconButton
      icon="close"
      label={`Send without ${subject.title}`}
      onPress={onRemove}
    />
  );
  return (
    <Surface style={styles.card}>
      {subject.kind === 'run' ? (
        <ListRow
          icon={ACTIVITIES[subject.activity].icon}
          title={subject.title}
          subtitle={joinDetails(
            subject.status === 'cancelled' && 'Cancelled',
            formatShortDate(subject.startsAt),
            formatWallTime(subject.startsAt),
          )}
          onPress={() =>
            navigation.navigate('RunDetail', { runId: subject.id })
          }
          action={removeButton}
        />
      ) : (
        <ListRow
          leading={
            <ClassifiedAdPicture
              ad={subject}
              iconSize={20}
              style={styles.picture}
            />
          }
          title={subject.title}
          subtitle={formatPrice(subject)}
          trailing={
            subject.isSold ? <Badge label="Sold" tone="warning" /> : undefined
          }
          onPress={() =>
            navigation.navigate('ClassifiedAd', { classifiedAdId: subject.id })
          }
          action={removeButton}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  picture: { width: 40, height: 40, borderRadius: radii.input },
  card: {
    paddingVertical: 2,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
});

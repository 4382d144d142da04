import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { formatReportDate } from '../reportText';
import type { DraftPreview } from './draftPreviews';

const THUMBNAIL_STYLE = { width: 84, height: 84, borderRadius: 12 };

export function DraftCard({ draft, today }: { draft: DraftPreview; today: string }): ReactElement {
  const navigation = useNavigation();
  const [coverPhotoId] = draft.photoIds;
  return (
    <Card
      className="flex-row items-center gap-3 p-3"
      onPress={() => navigation.navigate('ReportEditor', { reportId: draft.id })}
    >
      {coverPhotoId ? (
        <PhotoImage photoId={coverPhotoId} size="thumbnail" style={THUMBNAIL_STYLE} />
      ) : (
        <View style={THUMBNAIL_STYLE} className="items-center justify-center bg-infoTint">
          <Icon name="create-outline" size={28} color="info" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={2}>
          {draft.title || 'Untitled report'}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {draft.excerpt || 'Nothing written yet'}
        </Text>
        <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2">
          {draft.isOnlyOnDevice ? (
            <Pill label="Saved on phone" tone="warning" />
          ) : (
            <Pill label="Draft" tone="neutral" />
          )}
          <Text variant="caption" color="textMuted">
            {formatReportDate(draft.date, today)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { FeedReport, Report } from '@/types/reports';
import { formatDate } from '@/utils/formatTime';
import { ReportBody } from './ReportBody';
import { ReportPhoto } from './ReportPhoto';

interface ReportArticleProps extends PropsWithChildren {
  report: Report | FeedReport;
}

/** A report, laid out for reading. `children` come between its heading and its body. */
export function ReportArticle({ report, children }: ReportArticleProps): ReactElement {
  const [cover, ...otherPhotos] = report.photos.map((photo) => (
    <ReportPhoto key={photo.id} photo={photo} photos={report.photos} />
  ));
  const facts = [
    { icon: 'calendar-outline', text: formatDate(report.date) },
    { icon: 'water-outline', text: report.conditions },
  ] as const;

  return (
    <View className="gap-4">
      {cover}
      <View className="gap-2">
        <Text role="heading" aria-level={2} variant="title">
          {report.title || 'Untitled report'}
        </Text>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {facts
            .filter((fact) => fact.text)
            .map(({ icon, text }) => (
              <View key={icon} className="max-w-full flex-row items-center gap-1.5">
                <Icon name={icon} size={16} />
                <Text color="textMuted" className="shrink">
                  {text}
                </Text>
              </View>
            ))}
        </View>
        {report.species.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5 overflow-hidden pt-1">
            {report.species.map((name) => (
              <Pill key={name} label={name} tone="info" />
            ))}
          </View>
        )}
      </View>
      {children}
      <ReportBody blocks={report.bodyBlocks} />
      {otherPhotos}
    </View>
  );
}

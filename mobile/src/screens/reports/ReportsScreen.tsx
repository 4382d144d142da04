import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SearchBox } from '@/components/form/SearchBox';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { TabRoutes } from '@/navigation/types';
import { DraftList } from './list/DraftList';
import { FeedList } from './list/FeedList';
import { PublishedList } from './list/PublishedList';

const VIEW_OPTIONS = [
  { value: 'published', label: 'Published' },
  { value: 'drafts', label: 'Drafts' },
  { value: 'feed', label: 'Feed' },
] as const;

export function ReportsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Reports'>): ReactElement {
  const rootNavigation = useNavigation();
  const { view = 'published', liveReportId } = route.params ?? {};
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');
  const search = isSearching ? searchText : '';

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    setSearchText('');
  }

  function startReport(): void {
    setIsSearching(false);
    rootNavigation.navigate('ReportEditor');
  }

  const header = (
    <ScreenHeader kind="tab" title="Reports">
      <IconButton
        icon={isSearching ? 'close' : 'search-outline'}
        label={isSearching ? 'Close search' : 'Search'}
        onPress={toggleSearch}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <View className="gap-3 px-4 pb-3">
        {isSearching && <SearchBox autoFocus label="Search reports" onSearch={setSearchText} />}
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(nextView) => navigation.setParams({ view: nextView, liveReportId: undefined })}
        />
      </View>
      {view === 'published' && (
        <PublishedList search={search} onWrite={startReport} liveReportId={liveReportId} />
      )}
      {view === 'drafts' && <DraftList search={search} onWrite={startReport} />}
      {view === 'feed' && <FeedList search={search} onWrite={startReport} />}
    </Screen>
  );
}

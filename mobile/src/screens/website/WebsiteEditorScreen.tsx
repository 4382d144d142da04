import type { ReactElement } from 'react';
import { QueryScreen } from '@/components/query/QueryScreen';
import { useSitePage } from '@/services/websiteService';
import { WebsiteEditor } from './components/WebsiteEditor';

export function WebsiteEditorScreen(): ReactElement {
  const sitePageQuery = useSitePage();
  return (
    <QueryScreen kind="detail" title="Website" query={sitePageQuery} subject="your website">
      {(sitePage) => <WebsiteEditor sitePage={sitePage} />}
    </QueryScreen>
  );
}

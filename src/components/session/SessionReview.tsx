import { useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LIST_WINDOW_SIZE } from '../../constants/lists';
import { spacing } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useSamplePage } from '../../hooks/useSamplePage';
import type { IndexedSample, SessionDetail } from '../../lib/logging/logTypes';
import { computeReviewLayout } from '../../lib/sessionReview/reviewLayout';
import { computeSampleRowLayout } from '../../lib/sessionReview/sampleColumns';
import type { Size } from '../../utils/geometry';
import { LogErrorPanel } from '../log/LogErrorPanel';
import { SampleHeaderRow, SampleRow } from './SampleRow';
import { SampleTableFooter, SampleTableTitle } from './SampleTableFrame';
import { SessionOverview } from './SessionOverview';
import { TABLE_PADDING } from './TableBand';

interface SessionReviewProps {
  detail: SessionDetail;
  size: Size;
}

/** The whole screen is the sample table's virtualised list, with the overview as its header. */
export function SessionReview({ detail, size }: SessionReviewProps): ReactElement {
  const { session } = detail;
  const { query, retryQuery, requestPage } = useSamplePage(session);
  const listRef = useRef<SectionList<IndexedSample>>(null);
  const [overviewSize, measureOverview] = useMeasuredSize();
  const { fontScale } = useWindowDimensions();
  const rowLayout = computeSampleRowLayout(size.width - 2 * TABLE_PADDING, fontScale);
  const page = query.status === 'loaded' && session.sampleCount > 0 ? query.data : null;

  function showPageFromTop(startIndex: number): void {
    requestPage({ startIndex });
    listRef.current?.getScrollResponder()?.scrollTo({ y: overviewSize?.height, animated: false });
  }

  return (
    <SectionList
      ref={listRef}
      sections={page ? [{ data: page.samples }] : []}
      keyExtractor={(sample) => String(sample.index)}
      stickySectionHeadersEnabled
      windowSize={LIST_WINDOW_SIZE}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View>
          <View onLayout={measureOverview} style={styles.overview}>
            <SessionOverview
              detail={detail}
              layout={computeReviewLayout(size)}
              onSelectTime={(selectedTimeMs) => requestPage({ selectedTimeMs })}
            />
          </View>
          {query.status === 'failed' && <LogErrorPanel onRetry={retryQuery} />}
          {page && (
            <SampleTableTitle
              session={session}
              page={page}
              onShowPage={(startIndex) => requestPage({ startIndex })}
            />
          )}
        </View>
      }
      renderSectionHeader={() => <SampleHeaderRow layout={rowLayout} />}
      renderItem={({ item }) => (
        <SampleRow
          sample={item}
          layout={rowLayout}
          isSelected={item.index === page?.selectedIndex}
        />
      )}
      ListFooterComponent={
        page && <SampleTableFooter session={session} page={page} onShowPage={showPageFromTop} />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Moves the scroll indicator off the cards and into the gutter.
  list: { marginRight: -spacing.md },
  content: { paddingRight: spacing.md, paddingBottom: spacing.lg },
  overview: { gap: spacing.md, paddingBottom: spacing.md },
});

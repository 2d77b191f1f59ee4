import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { PageDots } from '@/components/ui/PageDots';
import { Touchable } from '@/components/ui/Touchable';
import { clampNumber } from '@/domain/numbers';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { DayOverviewCard } from './DayOverviewCard';
import { WeekChartCard } from './WeekChartCard';

const PAGES = ['day', 'calories', 'protein', 'water'] as const;

/** The day's figures, with a 7-day chart of each one swipe, or one tap on the dots, away. */
export function OverviewPager({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const { width, onLayout } = useLayoutSize();
  const windowWidth = useWindowDimensions().width;
  const pageWidth = width || windowWidth;
  const pageCount = PAGES.length;

  // The scroll offset is in points, so it is between two pages after the width has changed.
  const alignPage = useEffectEvent(() =>
    scrollRef.current?.scrollTo({ x: pageIndex * pageWidth, animated: false }),
  );
  useEffect(() => {
    alignPage();
  }, [pageWidth]);

  function handleScroll(offsetX: number): void {
    setPageIndex(clampNumber(Math.round(offsetX / pageWidth), 0, pageCount - 1));
  }

  function showNextPage(): void {
    scrollRef.current?.scrollTo({ x: ((pageIndex + 1) % pageCount) * pageWidth });
  }

  return (
    // The pages' padding leaves room for the cards' shadows and the dots.
    <View className="-mx-4 -my-3" onLayout={onLayout}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      >
        {PAGES.map((page, index) => (
          <View
            key={page}
            aria-hidden={index !== pageIndex}
            className="grow px-4 pb-7 pt-3"
            style={{ width: pageWidth }}
          >
            {page === 'day' ? (
              <DayOverviewCard date={date} />
            ) : (
              index <= pageIndex + 1 && <WeekChartCard metric={page} date={date} />
            )}
          </View>
        ))}
      </ScrollView>
      <Touchable
        accessibilityLabel={t('nutrition.nextPage', { page: pageIndex + 1, pageCount })}
        onPress={showNextPage}
        className="absolute bottom-0 justify-end self-center px-4 pb-[11px]"
      >
        <PageDots pageIndex={pageIndex} pageCount={pageCount} />
      </Touchable>
    </View>
  );
}

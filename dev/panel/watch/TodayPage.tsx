import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement, SVGProps } from 'react';

import { PALETTES, TRACK_OPACITY } from '@/constants/colors';
import { METRIC_STYLES, type Metric } from '@/constants/metrics';

import type { PageProps } from './pageProps';

const MAX_SECOND_LAP = 0.94;

type ArcProps = SVGProps<SVGCircleElement> & { fraction: number };

function Arc({ fraction, ...circleProps }: ArcProps): ReactElement | null {
  if (fraction <= 0) return null;
  return <circle {...circleProps} r={28} pathLength={1} strokeDasharray={`${fraction} 1`} />;
}

interface RingProps {
  metric: Metric;
  name: string;
  valueText: string;
  progress: number;
}

function Ring({ metric, name, valueText, progress }: RingProps): ReactElement {
  const color = PALETTES.dark[METRIC_STYLES[metric].color];
  const secondLap = Math.min(progress - 1, MAX_SECOND_LAP);
  return (
    <div className="watch-ring" role="img" aria-label={`${name} ${valueText}`}>
      <svg viewBox="-32 -32 64 64" fill="none" stroke={color} strokeWidth={8} strokeLinecap="round">
        <Arc fraction={1} opacity={TRACK_OPACITY} />
        <Arc fraction={progress} />
        <Arc fraction={secondLap} stroke="black" strokeWidth={12} />
        <Arc fraction={secondLap} />
      </svg>
      <Ionicons name={METRIC_STYLES[metric].icon} size={19} color={color} />
      <span>{valueText}</span>
    </div>
  );
}

export function TodayPage({ summary, totals, formatter, getText }: PageProps): ReactElement {
  const { targets, settings } = summary;
  const { formatNumber, formatVolume } = formatter;
  const litreSymbol = settings.localeTag.startsWith('de') ? 'l' : 'L';
  const litresText = `${formatNumber(totals.waterMl / 1000, 2)} ${litreSymbol}`;
  return (
    <div className="watch-rings">
      <Ring
        metric="calories"
        name={getText('Calories')}
        valueText={formatNumber(totals.kcal)}
        progress={totals.kcal / targets.kcalTarget}
      />
      <Ring
        metric="protein"
        name={getText('Protein')}
        valueText={`${formatNumber(totals.proteinG)} g`}
        progress={totals.proteinG / targets.proteinTargetG}
      />
      <Ring
        metric="water"
        name={getText('Water')}
        valueText={settings.unitVolume === 'ml' ? litresText : formatVolume(totals.waterMl)}
        progress={totals.waterMl / targets.waterTargetMl}
      />
      <Ring
        metric="steps"
        name={getText('Steps')}
        valueText={formatNumber(totals.steps)}
        progress={(totals.steps ?? 0) / targets.stepTarget}
      />
    </div>
  );
}

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { MAX_AMOUNT_CENTS } from '@/domain/money';

import type { PageProps } from './pageProps';

const DIGIT_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '00', '0'];

interface Props extends PageProps {
  amountCents: number;
  onChange: (amountCents: number) => void;
  onDone: () => void;
}

/** Digits shift in from the right, as on a card terminal. */
export function Keypad({
  summary,
  formatter,
  getText,
  amountCents,
  onChange,
  onDone,
}: Props): ReactElement {
  const centsPerMinorUnit = 10 ** (2 - summary.settings.currencyFractionDigits);
  const minorUnits = Math.floor(amountCents / centsPerMinorUnit);

  function appendDigits(digits: string): void {
    const nextCents = Number(`${minorUnits}${digits}`) * centsPerMinorUnit;
    if (nextCents <= MAX_AMOUNT_CENTS) onChange(nextCents);
  }

  function deleteLastDigit(): void {
    onChange(Math.floor(minorUnits / 10) * centsPerMinorUnit);
  }

  return (
    <div className="watch-overlay">
      <button className="watch-primary watch-done" onClick={onDone}>
        {getText('Done')}
      </button>
      <div className="watch-figure">{formatter.formatMoney(amountCents)}</div>
      <div className="watch-keys">
        {DIGIT_KEYS.map((digits) => (
          <button key={digits} onClick={() => appendDigits(digits)}>
            {digits}
          </button>
        ))}
        <button aria-label={getText('Delete digit')} onClick={deleteLastDigit}>
          <Ionicons name="backspace" size={18} color="white" />
        </button>
      </div>
    </div>
  );
}

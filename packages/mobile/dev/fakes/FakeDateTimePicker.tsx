// A sheet of scrolling wheels, like the iOS picker. Each wheel has the role `listbox`.
import moment, { type Moment } from 'moment';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { DateTimePickerProps, Language } from '../../src/platform';
import { SystemModal } from './SystemModal';

const OPTION_HEIGHT = 44;
const DEFAULT_RANGE_DAYS = 90;
const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function createRange(start: Moment, count: number, stepMinutes: number): Moment[] {
  return Array.from({ length: count }, (_, index) =>
    start.clone().add(index * stepMinutes, 'minutes'),
  );
}

/** Maps each wheel's label format to the values that it can select. */
function listTimeWheels(
  selection: Moment,
  { minuteInterval = 1 }: DateTimePickerProps,
): Record<string, Moment[]> {
  const hourOfPeriod = selection.hour() % 12;
  return {
    h: createRange(selection.clone().subtract(hourOfPeriod, 'hours'), 12, 60),
    mm: createRange(selection.clone().minute(0), 60 / minuteInterval, minuteInterval),
    A: createRange(selection.clone().hour(hourOfPeriod), 2, 12 * 60),
  };
}

function listDateWheels({
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): Record<string, Moment[]> {
  const start = moment.utc(minimumDate ?? value);
  const dayCount = maximumDate
    ? moment.utc(maximumDate).diff(start, 'days') + 1
    : DEFAULT_RANGE_DAYS;
  return { 'ddd, LL': createRange(start, dayCount, 24 * 60) };
}

interface WheelProps {
  label: string;
  options: Moment[];
  selection: Moment;
  formatOption: (option: Moment) => string;
  onSelect: (option: Moment) => void;
}

function Wheel({ label, options, selection, formatOption, onSelect }: WheelProps): ReactElement {
  const listRef = useRef<HTMLDivElement>(null);
  const selectedIndex = options.findLastIndex(option => option.isSameOrBefore(selection));

  useEffect(() => {
    listRef.current?.scrollTo({ top: selectedIndex * OPTION_HEIGHT });
  }, [selectedIndex]);

  return (
    <div
      ref={listRef}
      role="listbox"
      aria-label={label}
      onScrollEnd={event =>
        onSelect(options[Math.round(event.currentTarget.scrollTop / OPTION_HEIGHT)] ?? selection)
      }
    >
      {options.map((option, index) => (
        <button
          key={index}
          role="option"
          value={option.toISOString()}
          aria-selected={index === selectedIndex}
          onClick={() => onSelect(option)}
        >
          {formatOption(option)}
        </button>
      ))}
    </div>
  );
}

function formatWheelOption(option: Moment, format: string, language: Language): string {
  // moment's Spanish locale has the English meridiems.
  if (format === 'A' && language === 'es') return option.hour() < 12 ? 'a. m.' : 'p. m.';
  return option.clone().locale(`${language}-us`).format(format);
}

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, title, language, onConfirm, onCancel } = props;
  const [selection, setSelection] = useState(() => moment.utc(value, VALUE_FORMATS[mode]));
  const wheels = mode === 'time' ? listTimeWheels(selection, props) : listDateWheels(props);

  return (
    <SystemModal variant="sheet" label={title} onDismiss={onCancel}>
      <header>
        <button onClick={onCancel}>{props.cancelLabel}</button>
        <h2>{title}</h2>
        <button
          className="default"
          onClick={() => onConfirm(selection.format(VALUE_FORMATS[mode]))}
        >
          {props.confirmLabel}
        </button>
      </header>
      <div className="wheels">
        {Object.entries(wheels).map(([format, options]) => (
          <Wheel
            key={format}
            label={title}
            options={options}
            selection={selection}
            formatOption={option => formatWheelOption(option, format, language)}
            onSelect={setSelection}
          />
        ))}
      </div>
    </SystemModal>
  );
}

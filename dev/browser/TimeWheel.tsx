import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type ReactNode,
} from 'react';

const ROW_HEIGHT = 34;

const INDEX_STEPS_BY_KEY: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

interface TimeWheelProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** One column of the time picker. It responds to scrolling, a click and the arrow keys. */
export function TimeWheel({ label, options, selectedIndex, onSelect }: TimeWheelProps): ReactNode {
  const wheelRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    wheelRef.current?.scrollTo({ top: selectedIndex * ROW_HEIGHT });
  }, [selectedIndex]);

  function selectIndex(index: number): void {
    if (index !== selectedIndex && index in options) onSelect(index);
  }

  const selectScrolledRow = useEffectEvent(() => {
    if (wheelRef.current) selectIndex(Math.round(wheelRef.current.scrollTop / ROW_HEIGHT));
  });
  useEffect(() => {
    const wheel = wheelRef.current;
    wheel?.addEventListener('scrollend', selectScrolledRow);
    return () => wheel?.removeEventListener('scrollend', selectScrolledRow);
  }, []);

  function handleKeyDown(event: KeyboardEvent): void {
    const indexStep = INDEX_STEPS_BY_KEY[event.key];
    if (indexStep === undefined) return;
    event.preventDefault();
    selectIndex(selectedIndex + indexStep);
  }

  return (
    <div
      ref={wheelRef}
      className="time-wheel"
      role="spinbutton"
      tabIndex={0}
      aria-label={label}
      aria-valuenow={selectedIndex}
      aria-valuetext={options[selectedIndex]}
      onKeyDown={handleKeyDown}
    >
      {options.map((option, index) => (
        <div key={option} style={{ height: ROW_HEIGHT }} onClick={() => selectIndex(index)}>
          {option}
        </div>
      ))}
    </div>
  );
}

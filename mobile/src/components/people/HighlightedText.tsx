import type { TextRange } from '@crewfolk/contract/search';
import { Fragment, type ReactNode } from 'react';

interface Props {
  text: string;
  ranges: TextRange[];
  renderMatch: (text: string) => ReactNode;
}

// A match further in than this would be cut off by the card's line limit.
const MAX_LEADING_LENGTH = 28;
const EXCERPT_LEADING_LENGTH = 8;

/** The content of a `Text`, with `ranges` marked. It starts near the first match when that is far in. */
export function HighlightedText({ text, ranges, renderMatch }: Props): ReactNode {
  const singleLineText = text.replaceAll('\n', ' ');
  const firstMatchStart = ranges[0]?.start ?? 0;
  const excerptStart =
    firstMatchStart > MAX_LEADING_LENGTH
      ? singleLineText.lastIndexOf(' ', firstMatchStart - EXCERPT_LEADING_LENGTH) + 1
      : 0;

  return (
    <>
      {excerptStart > 0 && '…'}
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {singleLineText.slice(ranges[index - 1]?.end ?? excerptStart, start)}
          {renderMatch(singleLineText.slice(start, end))}
        </Fragment>
      ))}
      {singleLineText.slice(ranges.at(-1)?.end)}
    </>
  );
}

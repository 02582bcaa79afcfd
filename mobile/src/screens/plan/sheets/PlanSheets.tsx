import { stopsBehind, type Place, type Trip } from '@walkday/core';
import { DayPickerSheet } from '../../../components/DayPickerSheet';
import { StorySheet } from '../../../components/StorySheet';
import type { PlanEdits } from '../usePlanEdits';
import { RenameSheet } from './RenameSheet';
import { ReplanSheet } from './ReplanSheet';
import { StartSheet } from './StartSheet';
import { VisitSheet } from './VisitSheet';

export type OpenSheet =
  | { kind: 'day' | 'start' | 'rename' | 'replan' }
  | { kind: 'story'; place: Place }
  /** Null is the lunch break. */
  | { kind: 'visit'; place: Place | null };

interface PlanSheetsProps {
  sheet: OpenSheet;
  trip: Trip;
  edits: PlanEdits;
  onChange: (sheet: OpenSheet | null) => void;
}

/** Whichever of the Day Plan's sheets is open. */
export function PlanSheets({ sheet, trip, edits, onChange }: PlanSheetsProps) {
  const onClose = () => onChange(null);
  const common = { trip, edits, onClose };
  const story = (place: Place) => <StorySheet place={place} date={trip.date} onClose={onClose} />;

  switch (sheet.kind) {
    case 'day':
      return (
        <DayPickerSheet city={trip.city} day={trip} onChange={edits.changeDay} onClose={onClose} />
      );
    case 'start':
      return <StartSheet {...common} />;
    case 'rename':
      return <RenameSheet {...common} />;
    case 'replan':
      return <ReplanSheet {...common} />;
    case 'story':
      return story(sheet.place);
    case 'visit': {
      const { place } = sheet;
      const editable = [...trip.stops.slice(stopsBehind(trip)), ...trip.wontFit];
      const visit = editable.find(({ placeId }) => placeId === (place?.id ?? null));
      if (!visit || trip.state === 'completed') {
        return place && story(place);
      }
      const onStory = place ? () => onChange({ kind: 'story', place }) : undefined;
      return <VisitSheet {...common} place={place} visit={visit} onStory={onStory} />;
    }
  }
}

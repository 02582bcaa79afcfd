import type { CardSize } from '../../model/recap';
import type { Sketch, SketchRoute } from '../../sketch';
import type { CardPicture } from './cardPictures';

/** A card is laid out in the pixels of its export. */
export const CARD_WIDTH = 1080;
export const CARD_HEIGHTS: Record<CardSize, number> = { story: 1920, square: 1080 };

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Everything that a card says, already in the traveller's language. */
export interface CardContent {
  date: string;
  /** Opposite the date. */
  imprint: string;
  title: string;
  subtitle: string;
  note: string;
  /** The visited stops, in order. */
  stopNames: readonly string[];
  route: SketchRoute;
  figures: readonly { value: string; label: string }[];
  /** Best first. A design shows as many as it has room for. */
  pictures: readonly CardPicture[];
  /** The small print for a card that shows these pictures. */
  creditsFor: (shown: readonly CardPicture[]) => string;
  north: string;
  formatDistance: (meters: number) => string;
}

export type CardFace = 'headline' | 'italic' | 'label' | 'small';
export type CardInk = 'strong' | 'soft' | 'accent';

/** One line. Its frame is at least as wide as its text. */
export interface CardText {
  text: string;
  frame: Rect;
  face: CardFace;
  size: number;
  ink: CardInk;
  align: 'left' | 'center' | 'right';
  /** Added after each letter. */
  tracking: number;
}

export interface PlacedPicture {
  picture: CardPicture;
  frame: Rect;
  shape: 'bleed' | 'tile' | 'circle';
  /** A pill that lies on the picture and names its stop. */
  caption: CardText | null;
}

export interface CardMap {
  frame: Rect;
  sketch: Sketch;
  /** Squared paper under the route. */
  panel: Rect | null;
  /** Threads from pictures to their stops. */
  leaders: { x1: number; y1: number; x2: number; y2: number }[];
  scaleBar: Rect | null;
  northArrow: Rect | null;
}

export interface CardLayout {
  width: number;
  height: number;
  ground: 'paper' | 'dusk';
  pictures: PlacedPicture[];
  /** Where a cover photo melts into the ground, under the title. */
  fade: Rect | null;
  map: CardMap;
  texts: CardText[];
  rules: Rect[];
}

import type {
  ImageItem,
  Mask,
  Question,
  SideContent,
} from '@/domain/library/records';

export interface Picture {
  image: ImageItem;
  masks: Mask[];
}

/** All it takes to ask one question. A basic card has no picture. */
export interface AskedCard {
  question: Question;
  picture: Picture | null;
  answer: SideContent;
}

import { PICTURE_ASSETS } from "./pictureAssets.generated";

export interface PictureAsset {
  /** The bundler's reference to the JPEG file. */
  source: number;
  /** What a screen reader says about the picture. */
  description: string;
}

export const CARD_BACK_PICTURE: PictureAsset = PICTURE_ASSETS["card-back"];

export function getPrintPicture(microSeasonId: string): PictureAsset {
  return PICTURE_ASSETS[microSeasonId];
}

export function getCardPicture(cardId: number): PictureAsset {
  return PICTURE_ASSETS[`card-${String(cardId).padStart(2, "0")}`];
}

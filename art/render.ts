// Usage: npm run art [-- <regular expression for picture sources, such as "prints/0[1-3]">]
import { renderIcons } from "./renderIcons";
import { renderPictures } from "./renderPictures";
import { renderSounds } from "./renderSounds";

async function renderAssets(pattern: string | undefined): Promise<void> {
  if (pattern) return renderPictures(new RegExp(pattern));
  await renderPictures();
  await renderIcons();
  await renderSounds();
}

void renderAssets(process.argv[2]);

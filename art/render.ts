// Usage: npm run art [-- <regular expression for source paths, such as "prints/0[1-3]">]
import { renderPictures } from "./renderPictures";

const [pattern] = process.argv.slice(2);
void renderPictures(pattern ? new RegExp(pattern) : undefined);

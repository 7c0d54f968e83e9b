import {
  createBokashi,
  createGradient,
  drawBand,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawShape,
  drawSpecks,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Point,
  type Random,
  type Transform,
} from "../toolkit";

const FUR = mixInks(INK.black, INK.night, 0.3);
const FUR_SHEEN = mixInks(INK.slate, INK.black, 0.2);
const TRUNK =
  "M214 -10C206 40 190 70 160 112C136 146 116 170 108 220C100 270 70 330 10 380H640V330C580 290 556 220 560 150C562 90 580 40 600 -10Z";
const DEN =
  "M134 368C122 320 136 280 134 250C140 208 168 186 190 158C226 134 262 130 296 108C330 100 350 76 376 62C384 92 412 104 432 128C462 150 466 184 482 214C498 260 486 310 500 368Z";
const BODY =
  "M246 212C274 168 310 160 336 156C390 142 440 172 456 226C466 270 460 304 440 326C400 340 300 338 240 322Z";
const HEAD =
  "M196 212C212 190 250 182 278 196C304 210 316 246 304 274C290 296 258 304 228 304C212 308 190 312 176 306C166 300 164 288 170 280C176 270 184 262 186 250C184 236 188 222 196 212Z";
const FORELEG =
  "M356 250C350 290 300 304 250 304C220 302 196 306 184 314C172 322 174 338 190 340C240 346 320 348 352 328C372 310 374 276 356 250Z";
const HAUNCH =
  "M372 262C380 214 440 210 456 256C466 300 450 336 410 340L366 342C352 338 354 320 372 316C386 312 368 290 372 262Z";

function drawSnowyCoast(random: Random): Layer {
  return [
    drawBand(0, 170, [
      [0, INK.slate],
      [1, INK.mist],
    ]),
    drawBand(160, 260, [
      [0, INK.indigo],
      [1, INK.blue],
    ]),
    drawRipples(random, { top: 166, bottom: 230 }, 30, INK.paleBlue),
    drawBand(232, 400, [
      [0, INK.white],
      [0.6, INK.paleBlue],
    ]),
    drawShape("M-10 162V122C20 116 40 140 70 146L110 162Z", createBokashi(INK.white, INK.gray)),
    ["M210 60C150 70 110 30 30 44", "M130 50Q100 70 64 92", "M100 42Q84 16 50 6"].map((limb, index) => [
      drawStroke(limb, [index ? 5 : 16, 1.5], INK.bark),
      drawGroup({ y: index ? -3 : -6 }, drawStroke(limb, [index ? 2 : 9, 5, 6, 0], INK.white)),
    ]),
  ];
}

function drawHollowTree(random: Random): Layer {
  return [
    drawShape(
      TRUNK,
      createGradient(
        [
          [0.1, INK.bark],
          [0.4, mixInks(INK.brown, INK.gray, 0.35)],
          [0.9, INK.bark],
        ],
        0,
      ),
      1.4,
    ),
    drawClipped(
      TRUNK,
      drawRepeated(330, (index) => {
        const [offset, y] = [random(-210, 270), random(-50, 320)];
        const flare = offset * (0.02 + Math.max(y, 0) / 1700);
        return drawStroke(
          `M${326 + offset + flare * 1.5} ${y}q${random(-5, 5)} 36 ${flare - 8} 76`,
          [0, random(1, 3.4), 0],
          index % 4 ? INK.black : INK.gray,
        );
      }),
    ),
    drawLine(DEN, 20, INK.bark),
    drawStroke(DEN, [6, 18, 8, 16, 6, 20, 10, 14, 0, 0], mixInks(INK.brown, INK.sand, 0.4)),
    drawShape(
      DEN,
      createGradient([
        [0.05, INK.black],
        [0.35, INK.brown],
        [0.8, mixInks(INK.rust, INK.ochre, 0.6)],
      ]),
      1.6,
    ),
    drawClipped(
      DEN,
      drawRepeated(90, () =>
        drawStroke(
          `M${random(130, 500)} ${random(60, 300)}q${random(-9, 3)} 30 -6 ${random(40, 80)}`,
          [0, random(1, 3), 0],
          INK.bark,
        ),
      ),
    ),
    drawShape(
      "M206 -10C200 40 180 70 152 108C128 142 108 168 100 220C114 206 116 186 130 176C136 156 152 150 160 130C178 118 180 96 196 82C204 56 222 30 222 -10Z",
      INK.white,
    ),
    drawShape(
      "M170 164C190 130 240 120 280 100C312 90 334 70 362 58C352 78 334 84 320 96C296 102 282 118 258 122C232 136 204 138 192 152Z",
      INK.white,
    ),
  ];
}

/** Fills `outline` with fur whose hairs point away from `origin`. */
function drawFur(random: Random, outline: string, [originX, originY]: Point): Layer {
  const createHair = (x: number, y: number, length: number): string => {
    const angleRad = Math.atan2(y - originY, x - originX) + random(0.1, 0.5);
    return `M${x} ${y}q${Math.cos(angleRad - 0.3) * length * 0.5} ${Math.sin(angleRad - 0.3) * length * 0.5} ${Math.cos(angleRad) * length} ${Math.sin(angleRad) * length}`;
  };
  return [
    drawShape(
      outline,
      createGradient(
        [
          [0, FUR_SHEEN],
          [0.5, FUR],
        ],
        75,
      ),
    ),
    samplePath(outline, 130).map(({ x, y }) =>
      drawStroke(createHair(x, y, random(4, 9)), [2.6, 0], y < originY + 30 ? FUR_SHEEN : FUR),
    ),
    drawClipped(
      outline,
      drawRepeated(900, () =>
        drawLine(createHair(random(160, 470), random(150, 345), random(6, 12)), 0.5, INK.slate),
      ),
    ),
  ];
}

function drawEar(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape("M-16 14C-26 -6 -14 -22 0 -22S26 -6 16 14Z", FUR, 1, INK.slate),
    drawShape("M-7 10C-13 -2 -7 -11 0 -11S13 -2 7 10Z", createBokashi(INK.brown, FUR)),
  );
}

function drawBear(random: Random): Layer {
  return [
    drawFur(random, BODY, [220, 260]),
    drawFur(random, HAUNCH, [380, 200]),
    drawFur(random, FORELEG, [380, 290]),
    drawShape("M318 236C332 270 312 304 258 312C290 296 314 278 318 236Z", INK.paper),
    drawEar({ x: 204, y: 198, rotationDeg: -32, scale: 0.9 }),
    drawEar({ x: 288, y: 196, rotationDeg: 34 }),
    drawFur(random, HEAD, [198, 268]),
    drawShape(
      "M206 246C198 264 180 268 169 281C161 292 166 306 178 310C196 314 218 308 234 299C238 282 220 272 214 250Z",
      createGradient(
        [
          [0, FUR],
          [0.4, INK.brown],
          [1, INK.sand],
        ],
        115,
      ),
    ),
    drawShape("M164 284C168 276 184 276 191 283C191 292 182 298 175 298C168 296 163 291 164 284Z", INK.black),
    drawStroke("M169 283Q176 279 184 282", [0, 1.6, 0], INK.gray),
    drawStroke("M175 297C178 306 200 301 222 302", [1.6, 1.4, 0]),
    ["M222 253Q231 260 243 253", "M188 248Q193 254 200 251"].map((eyelid) =>
      drawStroke(eyelid, [0.4, 1.8, 0], INK.gray),
    ),
    drawRepeated(5, (index) => [
      drawStroke(
        `M${187 - Math.sin(index * 0.8) * 5} ${318 + index * 5}q-10 -2 -15 6`,
        [3.4, 2.4, 0],
        INK.moon,
      ),
      drawStroke(
        `M${364 - Math.sin(index * 0.8) * 4} ${321 + index * 4.4}q-8 -2 -11 4`,
        [2.8, 2, 0],
        INK.sand,
      ),
    ]),
  ];
}

function drawBambooGrass(random: Random, transform: Transform): Layer {
  const culm = "M0 0Q-4 -60 26 -100";
  return drawGroup(
    transform,
    drawStroke(culm, [2.6, 1.2], INK.green),
    samplePath(culm, 7)
      .slice(3)
      .map(({ x, y, index }) =>
        drawGroup(
          { x, y, isMirrored: index % 2 === 1, rotationDeg: random(0, 40), scale: random(0.8, 1.05) },
          drawShape("M0 0C12 -11 36 -8 54 5C34 8 12 9 0 0Z", INK.sand, 0.6),
          drawShape("M0 0C12 -7 32 -5 47 3C32 5 12 6 0 0Z", INK.green),
          drawStroke("M4 -4Q24 -10 44 -2", [0, 6, 0], INK.white),
        ),
      ),
  );
}

export const picture: Picture = {
  description: "雪の降る海辺の森で、月の輪熊が大木のうろにこもり、落ち葉の上で丸くなって眠っています。",
  draw: (random) => [
    drawSnowyCoast(random),
    drawHollowTree(random),
    drawBear(random),
    drawRepeated(130, (index) =>
      drawGroup(
        { x: random(136, 480), y: random(346, 372), rotationDeg: random(-40, 40) },
        drawShape(
          "M-12 0Q0 -10 12 0Q0 9 -12 0H10",
          [INK.rust, INK.ochre, INK.orange][index % 3],
          0.6,
          INK.bark,
        ),
      ),
    ),
    drawShape(
      "M-10 330C30 310 70 304 104 322S150 366 220 368S380 378 440 362S510 306 550 306S590 316 610 322V410H-10Z",
      createGradient([
        [0.4, INK.white],
        [1, INK.paleBlue],
      ]),
      0.8,
      INK.slate,
    ),
    [
      { x: 10, y: 410, scale: 1.35 },
      { x: 50, y: 414, rotationDeg: 16 },
      { x: 590, y: 410, isMirrored: true, scale: 1.2 },
    ].map((transform) => drawBambooGrass(random, transform)),
    [{ right: 150 }, { left: 480 }, { bottom: 100 }].map((area) =>
      drawSpecks(random, { top: 0, bottom: 340, ...area }, 60, 2.6, INK.white),
    ),
  ],
};

import {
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
  "M150 -10C160 60 140 130 110 200C92 260 60 320 10 370H620C560 320 530 260 520 190C506 120 500 60 512 -10Z";
const DEN =
  "M140 352C124 290 140 210 190 160C230 116 280 84 326 76C380 90 440 130 470 190C496 250 496 310 484 352Z";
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
    [
      "M40 270C46 180 30 90 44 -10",
      "M42 130Q66 90 100 70",
      "M40 80Q20 50 -6 44",
      "M570 260C564 170 580 80 572 -10",
      "M572 110Q548 70 530 60",
    ].map((limb) => drawStroke(limb, limb.includes("C") ? [13, 7] : [5, 1], INK.slate)),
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
      drawRepeated(150, (index) => {
        const [offset, y] = [random(-210, 210), random(-50, 320)];
        const flare = offset * (0.02 + Math.max(y, 0) / 1700);
        return drawStroke(
          `M${326 + offset + flare * 1.5} ${y}q${random(-5, 5)} 36 ${flare} 76`,
          [0, random(1, 3.4), 0],
          index % 3 ? INK.bark : INK.gray,
        );
      }),
    ),
    drawLine(DEN, 20, INK.bark),
    drawLine(DEN, 13, mixInks(INK.rust, INK.sand, 0.3)),
    drawShape(
      DEN,
      createGradient([
        [0, INK.bark],
        [0.3, INK.rust],
        [0.75, INK.ochre],
      ]),
      1.6,
    ),
    drawClipped(
      DEN,
      drawRepeated(22, (index) =>
        drawStroke(
          `M${300 + index * 2} 60Q${40 + index * 26} 170 ${120 + index * 18} 360`,
          [2, 1, 0],
          INK.brown,
        ),
      ),
    ),
    drawShape(
      "M176 160C214 108 270 66 326 58C380 68 430 104 460 150C440 142 430 124 412 120C390 98 356 90 326 82C296 88 280 106 256 110C226 126 204 154 176 160Z",
      INK.white,
      0.8,
      INK.slate,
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
    drawShape(
      "M-7 10C-13 -2 -7 -11 0 -11S13 -2 7 10Z",
      createGradient([
        [0, INK.brown],
        [1, FUR],
      ]),
    ),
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
    drawStroke("M175 297C180 308 204 304 226 296", [1.6, 1.4, 0]),
    ["M222 253Q231 260 243 253", "M188 248Q193 254 200 251"].map((eyelid) =>
      drawStroke(eyelid, [0.4, 2, 0], INK.sand),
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

export const picture: Picture = {
  description: "雪の降る海辺の森で、月の輪熊が大木のうろにこもり、落ち葉の上で丸くなって眠っています。",
  draw: (random) => [
    drawSnowyCoast(random),
    drawHollowTree(random),
    drawBear(random),
    drawRepeated(70, (index) =>
      drawGroup(
        { x: random(136, 480), y: random(350, 364), rotationDeg: random(-40, 40) },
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
    [{ right: 150 }, { left: 480 }, { bottom: 100 }].map((area) =>
      drawSpecks(random, { top: 0, bottom: 340, ...area }, 60, 2.6, INK.white),
    ),
  ],
};

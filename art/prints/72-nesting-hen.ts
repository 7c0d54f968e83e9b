import {
  createBokashi,
  createGradient,
  createRectanglePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawShape,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const BODY =
  "M196 100C214 92 236 100 246 122C256 148 268 180 306 186C340 190 366 170 392 136C424 150 436 200 424 246C414 296 370 326 300 328C230 330 178 300 170 246C166 212 186 184 190 156C190 142 184 128 184 118Z";
const FEATHER = "M0-7C12-10 26-7 30 0C26 7 12 10 0 7Z";
const EGG = "M-22 0C-22-12-12-17-3-17C10-17 24-9 24 0S10 17-3 17C-12 17-22 12-22 0Z";
const BUFF = mixInks(INK.orange, INK.ochre, 0.5);

function drawBarnWall(random: Random): Layer {
  const opening = createRectanglePath(400, 34, 210, 150);
  return [
    drawBand(0, 400, [
      [0, INK.night],
      [1, mixInks(INK.indigo, INK.bark, 0.55)],
    ]),
    drawRepeated(9, (index) => drawLine(`M${index * 72 + 20} 0V400`, 2, INK.night)),
    drawRepeated(70, () =>
      drawStroke(
        `M${random(0, 600)} ${random(-60, 260)}q${random(-7, 7)} 40 0 80t0 70`,
        [0, 0.9, 0],
        mixInks(INK.indigo, INK.slate, 0.5),
      ),
    ),
    drawClipped(
      opening,
      drawBand(34, 130, [
        [0, INK.lavender],
        [0.6, INK.peach],
        [1, INK.moon],
      ]),
      drawCircle(512, 126, 20, INK.vermilion),
      drawBand(128, 184, [
        [0, INK.blue],
        [1, INK.paleBlue],
      ]),
      drawRipples(random, { top: 131, bottom: 176, left: 390 }, 22, INK.peach),
      [470, 555].map((x) => [
        drawStroke(`M${x} 30V190`, [6, 6], INK.bark),
        drawLine(`M${x - 4} 80h8M${x - 4} 150h8`, 2, INK.black),
      ]),
    ),
    drawLine(opening, 10, INK.bark),
    drawStroke("M388 188H610", [10, 10], INK.brown, 1),
  ];
}

function drawStraw(random: Random, path: string, count: number, spread: number): Layer {
  return samplePath(path, count).map(({ x, y, angleDeg }) =>
    drawGroup(
      { x, y: y + random(-spread, spread), rotationDeg: angleDeg + random(-24, 24) },
      drawStroke(
        `M-44 0Q0 ${random(-4, 14)} ${random(30, 60)} 0`,
        [1, 3, 2.6, 0.6],
        mixInks(INK.ochre, random() < 0.7 ? INK.moon : INK.brown, random(0, 0.7)),
        0.35,
      ),
    ),
  );
}

function drawLacedFeather(transform: Transform, color: string): Layer {
  return drawGroup(
    transform,
    drawShape(
      FEATHER,
      createGradient(
        [
          [0.2, mixInks(color, INK.brown, 0.6)],
          [1, color],
        ],
        0,
      ),
      0.6,
      INK.bark,
    ),
    drawStroke("M2 0H26", [1.2, 0], INK.sand),
  );
}

function drawPlumage(random: Random): Layer {
  const tail = [
    "M400 230Q436 196 452 158",
    "M396 220Q430 176 442 130",
    "M390 210Q416 160 424 108",
    "M380 206Q398 156 402 102",
    "M366 204Q380 160 382 116",
  ];
  return [
    tail.map((quill) => [
      drawStroke(
        quill,
        [20, 24, 26, 26, 25, 24, 22, 18, 3],
        mixInks(INK.brown, INK.rust, random(0, 0.5)),
        0.9,
      ),
      drawStroke(quill, [2, 0], INK.sand),
    ]),
    drawShape(BODY, INK.rust, 1.2),
    drawClipped(
      BODY,
      drawRepeated(19, (column) =>
        drawRepeated(18, (row) =>
          drawLacedFeather(
            {
              x: 420 - column * 15 + random(-2, 2),
              y: 140 + row * 11 + (column % 2) * 5.5,
              rotationDeg: -58 + column * 7.6,
              scale: 0.82,
            },
            mixInks(BUFF, INK.rust, row / 20 + random(0, 0.12)),
          ),
        ),
      ),
    ),
    drawRepeated(7, (index) => {
      const quill = `M290 ${288 - index * 10}Q340 ${300 - index * 12} ${384 + Math.sin(index * 0.55) * 16} ${280 - index * 9}`;
      return [
        drawStroke(quill, [12, 15, 15, 12, 2], mixInks(INK.brown, INK.rust, index / 9), 0.9),
        drawStroke(quill, [2, 1.4, 0], INK.sand),
      ];
    }),
    [
      "M296 288Q312 254 300 218",
      "M274 284Q292 250 282 214",
      "M256 276Q272 246 264 214",
      "M242 264Q252 242 248 218",
    ].map((row, index) =>
      samplePath(row, 6).map(({ x, y, progress }) =>
        drawLacedFeather(
          { x, y, rotationDeg: 22 - progress * 18, scale: 1.35 - index * 0.15, scaleY: 0.8 },
          mixInks(BUFF, INK.moon, 0.25),
        ),
      ),
    ),
  ];
}

function drawHackles(random: Random): Layer {
  return [
    "M184 186Q224 206 266 172",
    "M190 164Q222 180 254 152",
    "M192 142Q220 156 246 132",
    "M196 122Q220 134 238 114",
    "M204 106Q216 110 224 102",
  ].map((row, index) =>
    samplePath(row, 12 - index * 2).map(({ x, y, progress }) => {
      const hackle = `M${x} ${y}q${progress * 16 - 5} 20 ${progress * (42 - index * 6) - 11} ${random(34, 44) - index * 3 - progress * 10}`;
      return [
        drawStroke(hackle, [7, 11, 8, 0], mixInks(BUFF, INK.yellow, random(0.1, 0.7)), 0.45),
        drawStroke(hackle, [0, 2.6 - index * 0.5, 0], INK.brown),
      ];
    }),
  );
}

function drawHead(): Layer {
  const red = createBokashi(INK.vermilion, mixInks(INK.vermilion, INK.crimson, 0.5));
  return [
    drawShape(
      "M178 114Q168 102 175 95L181 99Q178 88 185 82L191 92Q192 79 199 76L203 89Q208 78 215 78L215 91Q223 84 229 87L225 95Q234 95 235 103Q206 96 186 116Z",
      red,
      0.9,
    ),
    drawShape("M184 130C174 142 176 156 185 156C194 156 197 142 194 132Z", INK.crimson, 0.8),
    drawShape(
      "M181 114C190 104 206 106 211 116C215 126 210 134 203 136C204 150 198 160 191 158C183 155 186 140 184 130Z",
      red,
      0.8,
    ),
    drawShape("M208 126c8-3 11 8 5 12s-9-7-5-12Z", INK.peach, 0.6),
    drawShape("M182 113C172 115 163 122 160 132C168 130 178 132 185 130Q188 122 182 113Z", INK.sand, 0.9),
    drawLine("M162 130Q174 123 189 126M176 119l3-1", 0.8),
    [
      drawCircle(197, 117, 4.2, INK.ochre, 0.9),
      drawCircle(196.6, 117, 2.3, INK.black),
      drawStroke("M190 115q7-6 14 0", [0, 1.8, 0]),
    ],
  ];
}

export const picture: Picture = {
  description: "夜明けの海が窓から見える小屋で、茶色の雌鶏がわらの巣に座り、胸もとに三つの卵を寄せています。",
  draw: (random) => [
    drawBarnWall(random),
    drawShape("M-10 350C60 290 120 268 290 268S520 300 610 350V410H-10Z", mixInks(INK.brown, INK.ochre, 0.4)),
    drawStraw(random, "M20 345C110 255 470 255 570 345", 190, 20),
    [drawPlumage(random), drawHackles(random), drawHead()],
    drawStraw(random, "M70 310C160 336 420 322 510 296", 230, 17),
    [
      [152, 298, -24],
      [228, 318, 12],
      [180, 320, -6],
    ].map(([x, y, rotationDeg]) =>
      drawGroup(
        { x, y, rotationDeg, scale: 1.12 },
        drawShape(
          EGG,
          createGradient([
            [0.35, INK.white],
            [1, mixInks(INK.peach, INK.sand, 0.5)],
          ]),
          0.9,
          INK.bark,
        ),
      ),
    ),
    drawStraw(random, "M0 354C140 382 440 376 600 350", 290, 34),
    drawStraw(random, "M90 316C150 344 260 344 340 336", 26, 5),
  ],
};

import { Body } from "astronomy-engine";

/** J2000 coordinates and visual magnitude. */
export type Star = readonly [rightAscensionHours: number, declinationDeg: number, magnitude: number];

const STARS = {
  シリウス: [6.752, -16.72, -1.5],
  カノープス: [6.399, -52.7, -0.7],
  アークトゥルス: [14.261, 19.18, -0.1],
  ベガ: [18.616, 38.78, 0],
  カペラ: [5.278, 46, 0.1],
  リゲル: [5.242, -8.2, 0.1],
  プロキオン: [7.655, 5.22, 0.4],
  ベテルギウス: [5.92, 7.41, 0.5],
  アルタイル: [19.846, 8.87, 0.8],
  アルデバラン: [4.599, 16.51, 0.9],
  アンタレス: [16.49, -26.43, 1],
  スピカ: [13.42, -11.16, 1],
  ポルックス: [7.755, 28.03, 1.1],
  デネブ: [20.69, 45.28, 1.3],
  カストル: [7.577, 31.89, 1.6],
  アルニラム: [5.604, -1.2, 1.7],
  アルニタク: [5.679, -1.94, 1.8],
  ミンタカ: [5.533, -0.3, 2.2],
  ドゥーベ: [11.062, 61.75, 1.8],
  アルカイド: [13.792, 49.31, 1.9],
  北極星: [2.53, 89.26, 2],
  すばる: [3.791, 24.11, 2.9],
  プレセペ星団: [8.673, 19.67, 3.7],
  オリオン大星雲: [5.588, -5.39, 4],
} satisfies Record<string, Star>;

const ASTERISMS: Record<string, Star[]> = {
  三つ星: [STARS.ミンタカ, STARS.アルニラム, STARS.アルニタク],
  冬の大三角: [STARS.ベテルギウス, STARS.シリウス, STARS.プロキオン],
  夏の大三角: [STARS.ベガ, STARS.アルタイル, STARS.デネブ],
  冬のダイヤモンド: [
    STARS.シリウス,
    STARS.プロキオン,
    STARS.ポルックス,
    STARS.カペラ,
    STARS.アルデバラン,
    STARS.リゲル,
  ],
  北斗七星: [
    STARS.ドゥーベ,
    [11.031, 56.38, 2.4],
    [11.897, 53.69, 2.4],
    [12.257, 57.03, 3.3],
    [12.9, 55.96, 1.8],
    [13.399, 54.93, 2.2],
    STARS.アルカイド,
  ],
  カシオペヤ座: [
    [0.153, 59.15, 2.3],
    [0.675, 56.54, 2.2],
    [0.945, 60.72, 2.2],
    [1.43, 60.24, 2.7],
    [1.907, 63.67, 3.4],
  ],
};

const SOLAR_SYSTEM_BODIES: Record<string, Body> = {
  太陽: Body.Sun,
  月: Body.Moon,
  水星: Body.Mercury,
  金星: Body.Venus,
  火星: Body.Mars,
  木星: Body.Jupiter,
  土星: Body.Saturn,
};

/** The members of everything that a note can name, by its Japanese name. */
export const BODIES: Record<string, (Body | Star)[]> = {
  ...Object.fromEntries(
    Object.entries({ ...SOLAR_SYSTEM_BODIES, ...STARS }).map(([name, member]) => [name, [member]]),
  ),
  ...ASTERISMS,
};

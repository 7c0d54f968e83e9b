import { readLicenseFile, type Notice } from "./notice";

const FONT_LICENSE_NAME = "SIL Open Font License 1.1";

export function listFontNotices(): Notice[] {
  return [
    {
      name: "しっぽり明朝",
      caption: FONT_LICENSE_NAME,
      description: "暦と画面の書体（Shippori Mincho）です。アプリで使う文字だけを収めています。",
      ...readLicenseFile("assets/fonts/ShipporiMincho-OFL.txt"),
    },
    {
      name: "クレー One",
      caption: FONT_LICENSE_NAME,
      description: "ひとことの書体（Klee One）です。かなと、よく使う漢字を収めています。",
      ...readLicenseFile("assets/fonts/KleeOne-OFL.txt"),
    },
  ];
}

/** A source that is cited rather than licensed has its citation in place of a copyright line. */
export function listDataNotices(): Notice[] {
  return [
    {
      name: "国立天文台",
      caption: "暦の照合",
      description:
        "二十四節気、月の満ち欠け、出入りの時刻の計算を、国立天文台の表と照らし合わせています。七十二候の名前と読み、都市の位置も参考にしました。表示する値はアプリが計算したもので、国立天文台の発表ではありません。",
      copyright: "出典：国立天文台 暦計算室",
    },
    {
      name: "海上保安庁",
      caption: "潮の名前",
      description: "潮の名前は、海上保安庁が紹介する旧暦の日との対応表によります。航海や防災には使えません。",
      copyright: "出典：海上保安庁",
    },
    {
      name: "holiday_jp",
      caption: "祝日・MIT",
      description: "1970年から2050年までの祝日のデータです。",
      ...readLicenseFile("node_modules/@holiday-jp/holiday_jp/LICENSE"),
    },
    {
      name: "d3-celestial",
      caption: "星と星座・BSD-3-Clause",
      description: "空に描く星の位置と明るさ、星座の線は、d3-celestial のデータから取り出しています。",
      ...readLicenseFile("node_modules/d3-celestial/LICENSE"),
    },
    {
      name: "XHIP",
      caption: "星表",
      description: "d3-celestial の星のデータのもとになった、ヒッパルコス星表の拡張版です。",
      copyright:
        "Anderson, E. and Francis, C. (2012). XHIP: An Extended Hipparcos Compilation. VizieR V/137D.",
    },
    {
      name: "VSOP87",
      caption: "太陽の位置",
      description: "太陽の位置は、惑星の運動理論 VSOP87 の係数から計算しています。",
      copyright: "Bretagnon, P. and Francou, G. (1988). VSOP87D.",
    },
    {
      name: "ELP/MPP02",
      caption: "月の位置",
      description: "月の位置は、月の運動理論 ELP/MPP02 の係数から計算しています。",
      copyright: "Chapront, J. and Francou, G. (2003). ELP/MPP02.",
    },
    {
      name: "astronomia",
      caption: "計算の係数・MIT",
      description: "VSOP87 と ELP/MPP02 の係数は、astronomia のデータから取り出しています。",
      ...readLicenseFile("node_modules/astronomia/LICENSE"),
    },
    {
      name: "Astronomical Algorithms",
      caption: "計算の方法",
      description: "新月や満月の時刻などは、ジャン・メーウスの著書の方法で計算しています。",
      copyright: "Meeus, J. Astronomical Algorithms.",
    },
  ];
}

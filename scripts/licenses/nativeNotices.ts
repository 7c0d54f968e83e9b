import { getStandardTerms, type Notice } from "./notice";

const META = "Meta Platforms, Inc. and affiliates";

/**
 * The libraries that the podspecs and Gradle files of React Native and the Expo modules link into a release
 * build. CocoaPods and Gradle download them, so their licence files are not in node_modules.
 */
const NATIVE_LIBRARIES: [name: string, spdxId: string, copyrightHolder: string][] = [
  ["AndroidSVG", "Apache-2.0", "Paul LeBeau, Cave Rock Software Ltd."],
  ["AndroidX", "Apache-2.0", "The Android Open Source Project"],
  ["Apache Commons", "Apache-2.0", "The Apache Software Foundation"],
  ["APNG4Android", "Apache-2.0", "Zhou Pengfei"],
  ["BlurView", "Apache-2.0", "Dmytro Saviuk"],
  ["Boost", "BSL-1.0", "The Boost authors"],
  ["Brotli", "MIT", "The Brotli Authors"],
  ["dav1d", "BSD-2-Clause", "VideoLAN and dav1d authors"],
  ["double-conversion", "BSD-3-Clause", "2006-2011, the V8 project authors"],
  ["fast_float", "MIT", "The fast_float authors"],
  ["fbjni", "Apache-2.0", META],
  ["fmt", "MIT", "2012 - present, Victor Zverovich and {fmt} contributors"],
  ["Folly", "Apache-2.0", META],
  ["Fresco", "MIT", META],
  ["Glide", "BSD-2-Clause-Views", "Bump Technologies, Inc. and Google, Inc."],
  ["Glide Transformations", "Apache-2.0", "Wasabeef"],
  ["glog", "BSD-3-Clause", "Google Inc."],
  ["Hermes", "MIT", META],
  ["Kotlin", "Apache-2.0", "JetBrains s.r.o. and Kotlin Programming Language contributors"],
  ["libavif", "BSD-2-Clause", "2019 Joe Drago"],
  ["libwebp", "BSD-3-Clause", "2010, Google Inc."],
  ["Material Components for Android", "Apache-2.0", "The Android Open Source Project"],
  ["OkHttp, Okio, zstd-kmp", "Apache-2.0", "Square, Inc."],
  ["SDWebImage", "MIT", "Olivier Poitrey"],
  ["SDWebImageAVIFCoder, SDWebImageSVGCoder", "MIT", "lizhuoli1126@126.com"],
  ["SDWebImageWebPCoder", "MIT", "2018 Bogdan Poplauschi"],
  ["SoLoader", "Apache-2.0", META],
  ["Yoga", "MIT", META],
  ["Zstandard", "BSD-3-Clause", META],
];

export function listNativeNotices(): Notice[] {
  return NATIVE_LIBRARIES.map(([name, spdxId, copyrightHolder]) => ({
    name,
    caption: spdxId,
    copyright: `Copyright (c) ${copyrightHolder}`,
    terms: getStandardTerms(spdxId),
  }));
}

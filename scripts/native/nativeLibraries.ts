export interface NativeLibrary {
  name: string;
  /** Matches `group:artifact` of Maven, or a pod's name. */
  pattern: RegExp;
  license: string;
  copyright: string;
  /** The address of the terms of a library that is not open source. */
  termsUrl?: string;
}

/**
 * What our Gradle files and the npm packages' Gradle files and podspecs link. Add a library only after
 * checking that it brings no ads, tracking or analytics, and then run `npm run licenses`.
 */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  {
    name: "AndroidSVG",
    pattern: /^com\.caverock:androidsvg/,
    license: "Apache-2.0",
    copyright: "Paul LeBeau, Cave Rock Software Ltd.",
  },
  {
    name: "AndroidX",
    pattern: /^androidx\.(?!ads|privacysandbox)/,
    license: "Apache-2.0",
    copyright: "The Android Open Source Project",
  },
  {
    name: "EventBus",
    pattern: /^org\.greenrobot:eventbus$/,
    license: "Apache-2.0",
    copyright: "Markus Junginger, greenrobot",
  },
  {
    name: "Firebase Cloud Messaging",
    pattern: /^com\.google\.firebase:firebase-(bom|installations|messaging)$/,
    license: "Apache-2.0",
    copyright: "Google LLC",
  },
  {
    name: "Fresco",
    pattern: /^com\.facebook\.fresco:/,
    license: "MIT",
    copyright: "Meta Platforms, Inc. and affiliates",
  },
  {
    name: "Google Maps SDK for iOS",
    pattern: /^GoogleMaps$/,
    license: "Google Maps Platform Terms",
    copyright: "Google LLC",
    termsUrl: "https://cloud.google.com/maps-platform/terms",
  },
  {
    name: "Google Maps utility libraries",
    pattern:
      /^(com\.google\.maps\.android:android-maps-utils|Google-Maps-iOS-Utils)$/,
    license: "Apache-2.0",
    copyright: "Google LLC",
  },
  {
    name: "Google Play services",
    pattern:
      /^com\.google\.android\.gms:play-services-(base|location|maps|wearable)$/,
    license: "Android SDK License",
    copyright: "Google LLC",
    termsUrl: "https://developer.android.com/studio/terms",
  },
  {
    name: "Guava",
    pattern: /^com\.google\.guava:guava$/,
    license: "Apache-2.0",
    copyright: "The Guava Authors",
  },
  {
    name: "Hermes",
    pattern: /^com\.facebook\.react:hermes-android$/,
    license: "MIT",
    copyright: "Meta Platforms, Inc. and affiliates",
  },
  {
    name: "Kotlin and kotlinx",
    pattern: /^org\.jetbrains\.kotlinx?:/,
    license: "Apache-2.0",
    copyright: "JetBrains s.r.o. and contributors",
  },
  {
    name: "limpbrains/qr",
    pattern: /^com\.github\.limpbrains:qr$/,
    license: "MIT",
    copyright: "Copyright (c) 2023 Paul Miller",
  },
  {
    name: "Material Components for Android",
    pattern: /^com\.google\.android\.material:material$/,
    license: "Apache-2.0",
    copyright: "The Android Open Source Project",
  },
  {
    name: "metadata-extractor",
    pattern: /^com\.drewnoakes:metadata-extractor$/,
    license: "Apache-2.0",
    copyright: "Drew Noakes and contributors",
  },
  {
    name: "TSBackgroundFetch",
    pattern: /^(com\.transistorsoft:tsbackgroundfetch|TSBackgroundFetch)$/,
    license: "MIT",
    copyright: "Copyright (c) 2016 Transistor Software",
  },
];

// Renders the bitmap icons from the logo. Android 8 and later use the vectors in res/drawable.
import sharp from 'sharp';

const LOGO_PATH = 'assets/logo.svg';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Sidefoot/Images.xcassets';

const PIXEL_SIZES_BY_PATH = {
  [`${ANDROID_DIRECTORY}/mipmap-mdpi/ic_launcher.png`]: 48,
  [`${ANDROID_DIRECTORY}/mipmap-hdpi/ic_launcher.png`]: 72,
  [`${ANDROID_DIRECTORY}/mipmap-xhdpi/ic_launcher.png`]: 96,
  [`${ANDROID_DIRECTORY}/mipmap-xxhdpi/ic_launcher.png`]: 144,
  [`${ANDROID_DIRECTORY}/mipmap-xxxhdpi/ic_launcher.png`]: 192,
  [`${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`]: 1024,
  [`${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@2x.png`]: 320,
  [`${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@3x.png`]: 480,
};

for (const [outputPath, pixelSize] of Object.entries(PIXEL_SIZES_BY_PATH)) {
  // The App Store rejects an icon with an alpha channel.
  await sharp(LOGO_PATH).resize(pixelSize).removeAlpha().toFile(outputPath);
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ScrollViewProps } from 'react-native';

import { createThemedStyles, sizes, spacing, useTheme, type ColorName } from '../theme';
import { AppText } from './AppText';
import { HeroBackground } from './HeroBackground';
import { LightStatusBar } from './LightStatusBar';

const HERO_SCROLL_THRESHOLD = 80;
const CONTENT_OVERLAP = spacing.xxl;
const OVERSCROLL_HEIGHT = 1000;
/** The room for two buttons at each side of a centered title. */
const HEADER_SIDE_WIDTH = 2 * sizes.touchTarget + spacing.sm;
/** A native header has a fixed height. */
const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15, isCentered: true };

interface HeroScrollViewProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  /** The header's title once the hero has scrolled away. */
  title: string;
  /** A second line below `title`. */
  subtitle?: string;
  /** The header's title while the hero is visible. */
  heroTitle?: string;
  renderHeaderActions?: (color: ColorName) => ReactNode;
  hero: ReactNode;
}

function HeaderTitle({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <View style={{ maxWidth: width - 2 * HEADER_SIDE_WIDTH }}>
      <AppText role="heading" variant="bodyStrong" {...HEADER_TEXT_PROPS}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" {...HEADER_TEXT_PROPS}>
        {subtitle}
      </AppText>
    </View>
  );
}

/** A screen that starts with a hero. The stack header takes the hero's color until it scrolls away. */
export function HeroScrollView({
  title,
  subtitle,
  heroTitle = '',
  renderHeaderActions,
  hero,
  refreshControl,
  children,
}: HeroScrollViewProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isHeroVisible, setIsHeroVisible] = useState(true);

  useLayoutEffect(() => {
    const foreground = isHeroVisible ? 'onHero' : 'text';
    navigation.setOptions({
      title: isHeroVisible ? heroTitle : title,
      headerTitle:
        subtitle && !isHeroVisible
          ? () => <HeaderTitle title={title} subtitle={subtitle} />
          : undefined,
      headerStyle: { backgroundColor: isHeroVisible ? colors.heroStart : colors.surface },
      headerTintColor: colors[foreground],
      headerShadowVisible: !isHeroVisible,
      headerRight: renderHeaderActions && (() => renderHeaderActions(foreground)),
    } satisfies NativeStackNavigationOptions);
  }, [navigation, colors, isHeroVisible, title, subtitle, heroTitle, renderHeaderActions]);

  return (
    <ScrollView
      refreshControl={refreshControl}
      scrollEventThrottle={32}
      onScroll={event =>
        setIsHeroVisible(event.nativeEvent.contentOffset.y < HERO_SCROLL_THRESHOLD)
      }
    >
      {isHeroVisible && <LightStatusBar />}
      <View style={styles.overscrollFill} />
      <View style={styles.hero}>
        <HeroBackground pitch="side" />
        {hero}
      </View>
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  // iOS shows this area while the user pulls the content down.
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.heroStart,
  },
  hero: { paddingHorizontal: spacing.gutter, paddingBottom: CONTENT_OVERLAP + spacing.lg },
  content: {
    marginTop: -CONTENT_OVERLAP,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    // Clears the home indicator and Android's navigation bar.
    paddingBottom: sizes.listRow,
  },
}));

import { parseCalendarDate, splitLocalTime } from '@domain/dates';
import type { Conversation } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Avatar } from '@ui/shared/components/Avatar';
import { GroupAvatar } from '@ui/shared/components/GroupAvatar';
import { radii, sizes, useTheme } from '@ui/shared/theme';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The other player's avatar, the match's date or the group mark. */
export function ConversationIcon({
  conversation: { peer, match },
}: {
  conversation: Conversation;
}): ReactNode {
  const { colors } = useTheme();
  if (!match) {
    return peer ? <Avatar player={peer} /> : <GroupAvatar />;
  }
  const date = parseCalendarDate(splitLocalTime(match.startLocal).date);
  const color = match.isUpcoming ? 'primary' : 'textSecondary';
  return (
    <View
      style={[
        styles.dateTile,
        { backgroundColor: match.isUpcoming ? colors.primaryContainer : colors.surfaceRaised },
      ]}
    >
      <AppText variant="caption" color={color} allowFontScaling={false}>
        {format(date, 'MMM').toUpperCase()}
      </AppText>
      <AppText variant="heading" color={color} allowFontScaling={false}>
        {format(date, 'd')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dateTile: {
    width: sizes.input,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

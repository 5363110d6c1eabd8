import {Badge, makeStyles} from '@rneui/themed';
import {DateTime} from 'luxon';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useServices} from '../../hooks/useServices';
import {useTexts} from '../../hooks/useTexts';
import {badgeText} from '../../navigation/tabs';
import {useNavigation} from '../../navigation/useNavigation';
import {useScreenInsets} from '../../navigation/useScreenInsets';
import {selectUnreadCount} from '../../store/endpoints/notifications';
import {useAppSelector} from '../../store/hooks';
import {layout} from '../../styles/layout';
import {FONTS, SIZES} from '../../styles/theme';
import {partOfDay} from '../../../domain/dates';

export function HomeHeader({children}: {children: ReactNode}): ReactElement {
    const styles = useStyles();
    const texts = useTexts().home;
    const {clock} = useServices();
    const navigation = useNavigation();
    const insets = useScreenInsets();
    const name = useAppSelector(state => state.session.member?.name);
    const unreadCount = useAppSelector(selectUnreadCount);

    return (
        <View style={[styles.band, {paddingTop: insets.top + 8}]}>
            <View style={layout.row}>
                <View style={layout.fill}>
                    <Text color="mutedOnBand">{texts.greetings[partOfDay(DateTime.fromMillis(clock()))]}</Text>
                    <Text variant="headline" color="onBand" role="heading" numberOfLines={2}>
                        {name}
                    </Text>
                </View>
                <View>
                    <IconButton
                        icon="bell-outline"
                        color="onBand"
                        label={texts.notifications(unreadCount)}
                        onPress={() => navigation.push('MyArea/Notifications')}
                    />
                    {unreadCount > 0 && (
                        <View aria-hidden style={styles.corner}>
                            <Badge
                                value={badgeText(unreadCount)}
                                badgeStyle={styles.badge}
                                textStyle={styles.count}
                                textProps={{allowFontScaling: false}}
                            />
                        </View>
                    )}
                </View>
            </View>
            {children}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    band: {gap: SIZES.gap, padding: SIZES.margin, backgroundColor: colors.band},
    corner: {position: 'absolute', top: 4, right: 2, pointerEvents: 'none'},
    badge: {backgroundColor: colors.badge, borderWidth: 0},
    count: {fontFamily: FONTS.bold},
}));

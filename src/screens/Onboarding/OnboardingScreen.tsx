import {type ComponentRef, type ReactElement, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {Button} from '../../components/Button';
import {StepBar} from '../../components/StepBar';
import {useServices} from '../../hooks/useServices';
import {useTexts} from '../../hooks/useTexts';
import {useNavigation} from '../../navigation/useNavigation';
import {useScreenInsets} from '../../navigation/useScreenInsets';
import {layout} from '../../styles/layout';
import {SIZES} from '../../styles/theme';
import {FarmPicture, SearchPicture, ShieldPicture, TruckPicture} from './illustrations';
import {OnboardingCard} from './OnboardingCard';
import {markOnboardingDone} from './onboardingDone';

const CARDS = [
    {subject: 'categories', Picture: FarmPicture},
    {subject: 'pickup', Picture: TruckPicture},
    {subject: 'search', Picture: SearchPicture},
    {subject: 'security', Picture: ShieldPicture},
] as const;

export function OnboardingScreen(): ReactElement {
    const texts = useTexts().onboarding;
    const services = useServices();
    const navigation = useNavigation();
    const insets = useScreenInsets();
    const {width} = useWindowDimensions();
    const pager = useRef<ComponentRef<typeof ScrollView>>(null);
    const [current, setCurrent] = useState(0);

    async function finish(): Promise<void> {
        await markOnboardingDone(services);
        await navigation.finishWith('SignIn');
    }

    function next(): void {
        if (current === CARDS.length - 1) {
            finish();
        } else {
            pager.current?.scrollTo({x: (current + 1) * width});
        }
    }

    return (
        <View style={[layout.fill, {paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, SIZES.margin)}]}>
            <View style={styles.skip}>
                <Button kind="plain" label={texts.skip} onPress={finish} />
            </View>
            <ScrollView>
                <ScrollView
                    ref={pager}
                    horizontal
                    pagingEnabled
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={16}
                    onScroll={event => setCurrent(Math.round(event.nativeEvent.contentOffset.x / width))}>
                    {CARDS.map(({subject, Picture}, index) => (
                        <OnboardingCard
                            key={subject}
                            picture={<Picture />}
                            {...texts[subject]}
                            isCurrent={index === current}
                        />
                    ))}
                </ScrollView>
                <View style={styles.progress}>
                    <StepBar step={current + 1} steps={CARDS.length} />
                </View>
            </ScrollView>
            <View style={styles.next}>
                <Button label={texts.next} onPress={next} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    skip: {alignItems: 'flex-end', paddingHorizontal: 10, paddingVertical: 4},
    progress: {alignSelf: 'center', width: 88, paddingVertical: 20},
    next: {paddingHorizontal: SIZES.margin},
});

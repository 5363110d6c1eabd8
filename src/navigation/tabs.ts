import type {ImageRequireSource} from 'react-native';
import financialSelected from '../../assets/tabs/financial-selected.png';
import financial from '../../assets/tabs/financial.png';
import homeSelected from '../../assets/tabs/home-selected.png';
import home from '../../assets/tabs/home.png';
import myAreaSelected from '../../assets/tabs/my-area-selected.png';
import myArea from '../../assets/tabs/my-area.png';
import operationalSelected from '../../assets/tabs/operational-selected.png';
import operational from '../../assets/tabs/operational.png';

/** Each is also the id of the tab's first screen. */
export type Tab = 'Home' | 'Financial' | 'Operational' | 'MyArea';

export const TABS: Array<{tab: Tab; icon: ImageRequireSource; selectedIcon: ImageRequireSource}> = [
    {tab: 'Home', icon: home, selectedIcon: homeSelected},
    {tab: 'Financial', icon: financial, selectedIcon: financialSelected},
    {tab: 'Operational', icon: operational, selectedIcon: operationalSelected},
    {tab: 'MyArea', icon: myArea, selectedIcon: myAreaSelected},
];

export const TAB_BAR_ID = 'Tabs';

export function stackIdOf(tab: Tab): string {
    return `Tabs/${tab}`;
}

const MAX_BADGE = 99;

export function badgeText(count: number): string {
    return count > MAX_BADGE ? `${MAX_BADGE}+` : String(count);
}

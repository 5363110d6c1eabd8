import {ArticleScreen} from '../../screens/Financial/Market/ArticleScreen';
import {MarketScreen} from '../../screens/Financial/Market/MarketScreen';
import {SurplusScreen} from '../../screens/Financial/Surplus/SurplusScreen';
import type {ScreenDefinition} from '../screenDefinition';

export const marketScreens = {
    'Financial/Surplus': {component: SurplusScreen, title: texts => texts.surplus.title},
    'Financial/Market': {component: MarketScreen, title: texts => texts.market.title},
    'Financial/Market/Article': {component: ArticleScreen, title: texts => texts.news.title},
} satisfies Record<string, ScreenDefinition>;

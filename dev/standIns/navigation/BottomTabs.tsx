import type {ReactElement} from 'react';
import type {ImageResource, Options, OptionsBottomTab} from 'react-native-navigation';
import type {Layer} from './layers';
import {cssColor, merged} from './options';

const IMAGES = import.meta.glob<string>('../../../assets/tabs/*.png', {eager: true, import: 'default'});

/** Metro picks an image's density for the phone, whereas Vite imports the 1x file. */
function sharpestUrl(icon: ImageResource | undefined): string {
    const path = Object.keys(IMAGES).find(candidate => IMAGES[candidate] === icon) ?? '';
    return IMAGES[path.replace('.png', '@3x.png')] ?? String(icon);
}

interface BottomTabsProps {
    layer: Layer;
    options: Options;
    onSelect(index: number): void;
}

export function BottomTabs({layer, options, onSelect}: BottomTabsProps): ReactElement {
    return (
        <div className="tabs" role="tablist" style={{background: cssColor(options.bottomTabs?.backgroundColor)}}>
            {layer.stacks.map((stack, index) => (
                <Tab
                    key={stack.key}
                    tab={merged(options, stack.options).bottomTab}
                    selected={index === layer.currentIndex}
                    onSelect={() => onSelect(index)}
                />
            ))}
        </div>
    );
}

interface TabProps {
    tab?: OptionsBottomTab;
    selected: boolean;
    onSelect(): void;
}

function Tab({tab = {}, selected, onSelect}: TabProps): ReactElement {
    const {icon, iconColor, textColor} = selected
        ? {icon: tab.selectedIcon ?? tab.icon, iconColor: tab.selectedIconColor, textColor: tab.selectedTextColor}
        : tab;

    return (
        <button
            className="plain-button tab"
            role="tab"
            aria-label={tab.text}
            aria-description={tab.badge}
            aria-selected={selected}
            style={{color: cssColor(textColor), fontFamily: tab.fontFamily, fontSize: tab.fontSize}}
            onClick={onSelect}>
            <span
                className="tab-icon"
                style={{background: cssColor(iconColor), maskImage: `url("${sharpestUrl(icon)}")`}}
            />
            {tab.text}
            {tab.badge && (
                <span className="tab-badge" style={{background: cssColor(tab.badgeColor)}}>
                    {tab.badge}
                </span>
            )}
        </button>
    );
}

import type {Layout, Options} from 'react-native-navigation';

interface LayoutNode {
    id: string;
    /** Never repeats, as an id may, so that a screen that is set again is mounted again. */
    key: string;
    options: Options;
}

export interface Screen extends LayoutNode {
    name: string;
    passProps: object;
}

interface Stack extends LayoutNode {
    screens: Screen[];
}

/** The root, or a modal over it. With more than one stack, each is a tab. */
export interface Layer extends LayoutNode {
    stacks: Stack[];
    currentIndex: number;
}

let nodeCount = 0;

function nodeOf({id, options = {}}: {id?: string; options?: Options}): LayoutNode {
    nodeCount += 1;
    const key = `Node${nodeCount}`;
    return {id: id ?? key, key, options};
}

export function screenOf({component}: Layout<unknown>): Screen {
    if (!component) {
        throw new Error('The preview draws only components inside a stack.');
    }
    return {...nodeOf(component), name: String(component.name), passProps: component.passProps ?? {}};
}

function stackOf({stack}: Layout<unknown>): Stack {
    if (!stack?.children) {
        throw new Error('The preview draws only stacks, and bottom tabs of stacks.');
    }
    return {...nodeOf(stack), screens: stack.children.map(screenOf)};
}

export function layerOf(layout: Layout<unknown>): Layer {
    const stacks = layout.bottomTabs?.children ?? [layout];
    const layer = {...nodeOf(layout.bottomTabs ?? {}), stacks: stacks.map(stackOf), currentIndex: 0};
    selectTab(layer, layer.options);
    return layer;
}

export function selectTab(layer: Layer, {bottomTabs}: Options): void {
    if (bottomTabs?.currentTabId) {
        layer.currentIndex = layer.stacks.indexOf(stackWith([layer], bottomTabs.currentTabId));
    } else {
        layer.currentIndex = bottomTabs?.currentTabIndex ?? layer.currentIndex;
    }
}

export function nodeIn(layer: Layer, id: string): LayoutNode | undefined {
    return [layer, ...layer.stacks, ...layer.stacks.flatMap(stack => stack.screens)].find(node => node.id === id);
}

/** Takes the id of a stack, or of a screen in it. */
export function stackWith(layers: Layer[], id: string): Stack {
    const stacks = layers.flatMap(layer => layer.stacks);
    const found = stacks.find(stack => stack.id === id || stack.screens.some(screen => screen.id === id));
    if (!found) {
        throw new Error(`No stack holds "${id}".`);
    }
    return found;
}

export function visibleScreen(layers: Layer[]): Screen | undefined {
    const top = layers.at(-1);
    return top?.stacks[top.currentIndex]?.screens.at(-1);
}

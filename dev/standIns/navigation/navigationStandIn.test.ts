import {visibleScreen} from './layers';
import {navigationStandIn} from './navigationStandIn';

const screen = id => ({component: {id, name: id}});
const stack = (id, ...screens) => ({stack: {id, children: screens.map(screen)}});

async function navigationWithTabs() {
    const {service, layers, announce} = navigationStandIn();
    await service.setRoot({
        root: {bottomTabs: {id: 'Tabs', children: [stack('First', 'Home'), stack('Second', 'Menu')]}},
    });
    return {...service, announce, visible: () => visibleScreen(layers.get())};
}

test("a tab is chosen by its stack's id", async () => {
    const navigation = await navigationWithTabs();

    navigation.mergeOptions('Tabs', {bottomTabs: {currentTabId: 'Second'}});

    expect(navigation.visible().id).toBe('Menu');
});

test('a tab that was chosen by id gives way to the first tab chosen by index', async () => {
    const navigation = await navigationWithTabs();
    navigation.mergeOptions('Tabs', {bottomTabs: {currentTabId: 'Second'}});

    navigation.mergeOptions('Tabs', {bottomTabs: {currentTabIndex: 0}});

    expect(navigation.visible().id).toBe('Home');
});

test('popping to a screen drops all that are above it', async () => {
    const navigation = await navigationWithTabs();
    await navigation.showModal(stack('Booking', 'What', 'When', 'Review'));

    await navigation.popTo('What');

    expect(navigation.visible().id).toBe('What');
});

test('dismissing a covered modal leaves the one above it', async () => {
    const navigation = await navigationWithTabs();
    await navigation.showModal(stack('Booking', 'What'));
    await navigation.showModal(stack('Prompt', 'Code'));

    await navigation.dismissModal('What');

    expect(navigation.visible().id).toBe('Code');
});

test('a screen outside any modal cannot be dismissed', async () => {
    const navigation = await navigationWithTabs();

    await expect(navigation.dismissModal('Home')).rejects.toThrow('No modal holds "Home".');
});

test('the app hears which screen has appeared', async () => {
    const navigation = await navigationWithTabs();
    const heard = [];
    navigation.events().registerComponentDidAppearListener(event => heard.push(event.componentId));

    await navigation.push('Home', screen('Balance'));
    navigation.announce(navigation.visible());

    expect(heard).toEqual(['Balance']);
});

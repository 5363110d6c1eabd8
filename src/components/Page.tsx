import type {ReactElement, ReactNode} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {usePageStyle} from '../hooks/usePageStyle';
import {layout} from '../styles/layout';
import {ActionBar} from './ActionBar';

interface PageProps extends Pick<ScrollViewProps, 'refreshControl'> {
    action?: ReactNode;
    children: ReactNode;
}

/** A screen that scrolls, with its main action at the bottom. */
export function Page({action, refreshControl, children}: PageProps): ReactElement {
    const pageStyle = usePageStyle(Boolean(action));
    return (
        <>
            <ScrollView contentContainerStyle={[pageStyle, layout.column]} refreshControl={refreshControl}>
                {children}
            </ScrollView>
            {action && <ActionBar>{action}</ActionBar>}
        </>
    );
}

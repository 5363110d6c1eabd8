import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {SIZES} from '../../styles/theme';
import {SectionTitle} from '../SectionTitle';

interface ListCellProps {
    heading: string | undefined;
    opensCard: boolean;
    closesCard: boolean;
    children: ReactNode;
}

/** One row's share of a card. A long list draws only the rows in sight, so no one view can be the card. */
export function ListCell({heading, opensCard, closesCard, children}: ListCellProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={opensCard && styles.spaced}>
            {opensCard && heading !== undefined && <SectionTitle title={heading} />}
            <View style={[styles.cell, opensCard && styles.first, closesCard && styles.last]}>{children}</View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    spaced: {gap: SIZES.gap},
    cell: {backgroundColor: colors.surface, borderColor: colors.divider, borderWidth: 1, borderTopWidth: 0},
    first: {borderTopWidth: 1, borderTopLeftRadius: SIZES.cardRadius, borderTopRightRadius: SIZES.cardRadius},
    last: {
        marginBottom: SIZES.gap,
        borderBottomLeftRadius: SIZES.cardRadius,
        borderBottomRightRadius: SIZES.cardRadius,
    },
}));

import type {ReactElement} from 'react';
import {atItsOffset} from '../../../domain/dates';
import {Page} from '../../components/Page';
import {useFormats} from '../../hooks/useFormats';
import {useTexts} from '../../hooks/useTexts';
import {MenuSection} from '../../navigation/MenuSection';
import {useKnownPickups, useNextPickup} from './SeedPickup/usePickups';

export function OperationalScreen(): ReactElement {
    const {sections, pickups: texts} = useTexts();
    const formats = useFormats();
    const next = useNextPickup(useKnownPickups());
    const nextPickupNews = next && {subtitle: texts.next(formats.dayAndTime(atItsOffset(next.slot.start)))};

    return (
        <Page>
            <MenuSection section="inputs" title={sections.inputs} news={{'seed-pickups': nextPickupNews}} />
            <MenuSection section="harvest" title={sections.harvest} />
            <MenuSection section="knowledge" title={sections.knowledge} />
        </Page>
    );
}

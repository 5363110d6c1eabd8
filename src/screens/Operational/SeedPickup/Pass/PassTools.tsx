import {type ReactElement, useState} from 'react';
import type {Pickup} from '../../../../../domain/seedPickups';
import {Banner} from '../../../../components/Banner';
import {Button} from '../../../../components/Button';
import {ButtonRow} from '../../../../components/ButtonRow';
import {useServices} from '../../../../hooks/useServices';
import {useTexts} from '../../../../hooks/useTexts';
import {usePickupWording} from '../usePickupWording';

/** What helps the truck get there. Neither needs the cooperative's server. */
export function PassTools({pickup: {code, slot, unit, items}}: {pickup: Pickup}): ReactElement {
    const {pass: texts, slots} = useTexts();
    const wording = usePickupWording();
    const {sharing, links, crashReports} = useServices();
    const [hasNoMaps, setHasNoMaps] = useState(false);

    function sendToDriver(): void {
        const lines = [
            `${texts.title}: ${code}`,
            wording.when(slot),
            slots.unit(unit.name),
            unit.address,
            '',
            wording.lines(items),
            '',
            texts.tellTheCode,
        ];
        sharing.shareText(lines.join('\n')).catch(crashReports.report);
    }

    async function showDirections(): Promise<void> {
        setHasNoMaps(!(await links.openDirections(unit)));
    }

    return (
        <>
            <ButtonRow>
                <Button kind="tinted" icon="share-variant-outline" label={texts.sendToDriver} onPress={sendToDriver} />
                <Button kind="tinted" icon="directions" label={texts.directions} onPress={showDirections} />
            </ButtonRow>
            {hasNoMaps && <Banner tone="info" icon="map-marker-outline" text={texts.noMaps(unit.address)} />}
        </>
    );
}

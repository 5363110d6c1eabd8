import {type ReactElement, useState} from 'react';
import {Banner} from '../../../components/Banner';
import {FailureBanner} from '../../../components/forms/FailureBanner';
import {OnlineButton} from '../../../components/OnlineButton';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {fetchSurplusPdf} from '../../../store/endpoints/surplus';
import {useAppDispatch} from '../../../store/hooks';

type Progress = {step: 'ready' | 'busy' | 'notShared'} | {step: 'notFetched'; error: unknown};

export function ExportPdfButton({year}: {year: number}): ReactElement {
    const texts = useTexts().surplus;
    const dispatch = useAppDispatch();
    const {sharing, crashReports} = useServices();
    const [progress, setProgress] = useState<Progress>({step: 'ready'});

    async function share(base64: string): Promise<void> {
        try {
            await sharing.sharePdf({name: `${texts.title} ${year}.pdf`, base64});
            setProgress({step: 'ready'});
        } catch (error) {
            crashReports.report(error);
            setProgress({step: 'notShared'});
        }
    }

    async function exportPdf(): Promise<void> {
        setProgress({step: 'busy'});
        try {
            await share(await dispatch(fetchSurplusPdf(year)));
        } catch (error) {
            setProgress({step: 'notFetched', error});
        }
    }

    return (
        <>
            {progress.step === 'notFetched' && <FailureBanner error={progress.error} onRetry={exportPdf} />}
            {progress.step === 'notShared' && <Banner tone="error" text={texts.couldNotShare} />}
            <OnlineButton
                icon="share-variant-outline"
                label={texts.exportPdf}
                busy={progress.step === 'busy'}
                onPress={exportPdf}
            />
        </>
    );
}

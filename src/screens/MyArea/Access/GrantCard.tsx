import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {areSameTerms, type Grant, GRANT_FUNCTIONS, type GrantFunction} from '../../../../domain/grants';
import {Button} from '../../../components/Button';
import {FailureBanner} from '../../../components/forms/FailureBanner';
import {Icon} from '../../../components/Icon';
import {OnlineButton} from '../../../components/OnlineButton';
import {RowGroup} from '../../../components/RowGroup';
import {Tag} from '../../../components/Tag';
import {Touchable} from '../../../components/Touchable';
import {useOnline} from '../../../hooks/useOnline';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {FunctionSwitch} from './FunctionSwitch';
import {PersonRow, RELATION_TONES} from './PersonRow';
import {type OnSaved, useGrantChange} from './useGrantChange';

interface GrantCardProps {
    grant: Grant;
    startsOpen: boolean;
    onSaved: OnSaved;
}

export function GrantCard({grant, startsOpen, onSaved}: GrantCardProps): ReactElement {
    const {grants: texts, profile, common} = useTexts();
    const online = useOnline();
    const [isOpen, setOpen] = useState(startsOpen);
    const [draft, setDraft] = useState<GrantFunction[]>();
    const {confirm, refusal} = useGrantChange(grant, outcome => {
        setDraft(undefined);
        onSaved(outcome);
    });
    const {relation} = grant;
    const terms = {relation, functions: draft ?? grant.functions};
    const isSaved = areSameTerms(grant, terms);
    const tag = isSaved ? (
        <Tag tone={RELATION_TONES[relation]} label={texts.relations[relation]} />
    ) : (
        <Tag tone="warning" label={texts.notSaved} />
    );

    return (
        <RowGroup>
            <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
                <PersonRow
                    grant={grant}
                    subtitle={isOpen ? profile.registrationOf(grant.registration) : undefined}
                    trailing={tag}
                    accessory={!isOpen && <Icon name="chevron-down" color="outline" />}
                />
            </Touchable>
            {isOpen &&
                GRANT_FUNCTIONS.map(each => (
                    <FunctionSwitch key={each} grantFunction={each} chosen={terms.functions} onChange={setDraft} />
                ))}
            {isOpen && (
                <View style={styles.actions}>
                    <FailureBanner error={refusal} onRetry={() => confirm(terms)} />
                    <View style={layout.spread}>
                        <Button
                            kind="danger"
                            label={texts.revoke}
                            disabled={!online}
                            onPress={() => confirm({relation, functions: []})}
                        />
                        <View style={styles.save}>
                            <OnlineButton label={common.save} disabled={isSaved} onPress={() => confirm(terms)} />
                        </View>
                    </View>
                </View>
            )}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    actions: {gap: 10, paddingHorizontal: 14, paddingVertical: 10},
    save: {minWidth: 120},
});

import {useState} from 'react';
import type {Grant, GrantTerms} from '../../../../domain/grants';
import {useTexts} from '../../../hooks/useTexts';
import {showAcceptedTerms, useChangeGrantMutation} from '../../../store/endpoints/grants';
import {useAppDispatch} from '../../../store/hooks';
import {useCodePrompt} from '../../SignIn/SecondFactor/useCodePrompt';

export type Person = Pick<Grant, 'name' | 'registration'>;

/** Gets a sentence that says what the person can do now. */
export type OnSaved = (outcome: string) => void;

interface GrantChanging {
    confirm(terms: GrantTerms): Promise<void>;
    refusal: unknown;
}

/** Sends all of one person's changes together, because a 2FA code works only once. */
export function useGrantChange({name, registration}: Person, onSaved: OnSaved): GrantChanging {
    const texts = useTexts().grants;
    const dispatch = useAppDispatch();
    const askForCode = useCodePrompt();
    const [changeGrant] = useChangeGrantMutation();
    const [refusal, setRefusal] = useState<unknown>();

    function confirm(terms: GrantTerms): Promise<void> {
        const shared = terms.functions.map(each => texts.functions[each].name.toLowerCase()).join(', ');
        const {purpose, outcome} = shared ? texts.sharing(name, shared) : texts.revoking(name);
        return askForCode({
            purpose,
            send: code => changeGrant({registration, ...terms, code}),
            onAnswer({error}) {
                setRefusal(error);
                if (!error) {
                    dispatch(showAcceptedTerms(registration, terms));
                    onSaved(outcome);
                }
            },
        });
    }

    return {confirm, refusal};
}

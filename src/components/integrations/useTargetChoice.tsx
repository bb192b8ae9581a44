import React, {useState} from 'react';
import type {AuthorizationUrl} from '../../lib/api/generatedApi';
import {useAuthorization} from '../../lib/hooks/useAuthorization';
import {useToast} from '../../lib/hooks/useToast';
import BottomSheet from '../ui/BottomSheet';
import Notice from '../ui/Notice';
import OptionSheet, {type SheetOption} from '../ui/OptionSheet';

interface TargetChoiceOptions {
  title: string;
  /** Shown instead of the choice when the consent covers no target. */
  emptyMessage: string;
  startAuthorization: () => Promise<AuthorizationUrl>;
  listTargets: (resultId: string) => Promise<SheetOption<string>[]>;
}

type ConnectTarget = (resultId: string, targetId: string) => Promise<unknown>;

interface PendingChoice {
  options: SheetOption<string>[];
  onSelect: (targetId: string) => void;
}

interface TargetChoice {
  isConnecting: boolean;
  startConnection: (connectTarget: ConnectTarget) => void;
  /** Render it once. */
  choiceSheet: React.ReactNode;
}

/** Runs a consent, then lets the user choose what it covers: an Analytics property or a Notion page. */
export const useTargetChoice = ({
  title,
  emptyMessage,
  startAuthorization,
  listTargets,
}: TargetChoiceOptions): TargetChoice => {
  const authorize = useAuthorization();
  const {showError} = useToast();
  const [isConnecting, setIsConnecting] = useState(false);
  const [isVisible, setIsVisible] = useState(false);
  const [choice, setChoice] = useState<PendingChoice | null>(null);

  const runStep = (step: () => Promise<unknown>) => {
    setIsConnecting(true);
    step()
      .catch(showError)
      .finally(() => setIsConnecting(false));
  };

  const startConnection = (connectTarget: ConnectTarget) =>
    runStep(async () => {
      const resultId = await authorize(startAuthorization);
      if (resultId !== null) {
        setChoice({
          options: await listTargets(resultId),
          onSelect: targetId =>
            runStep(() => connectTarget(resultId, targetId)),
        });
        setIsVisible(true);
      }
    });

  const sheetProps = {title, isVisible, onClose: () => setIsVisible(false)};
  const choiceSheet = choice?.options.length ? (
    <OptionSheet {...sheetProps} {...choice} />
  ) : (
    <BottomSheet {...sheetProps}>
      <Notice tone="warning" message={emptyMessage} />
    </BottomSheet>
  );

  return {isConnecting, startConnection, choiceSheet};
};

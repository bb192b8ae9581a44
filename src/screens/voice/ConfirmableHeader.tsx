import React, {useState} from 'react';
import {View} from 'react-native';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import SectionHeader from '../../components/ui/SectionHeader';
import {useCanWrite} from '../../lib/hooks/useConnectivity';

interface ConfirmableHeaderProps {
  title: string;
  actionLabel: string;
  question: string;
  consequence: string;
  onConfirm: () => void;
}

/** A section header with a destructive action that asks first. */
const ConfirmableHeader: React.FC<ConfirmableHeaderProps> = ({
  title,
  actionLabel,
  question,
  consequence,
  onConfirm,
}) => {
  const canWrite = useCanWrite();
  const [isAsking, setIsAsking] = useState(false);

  const handleConfirm = () => {
    setIsAsking(false);
    onConfirm();
  };

  return (
    <View>
      <SectionHeader
        title={title}
        action={{
          label: actionLabel,
          isDisabled: !canWrite,
          onPress: () => setIsAsking(true),
        }}
      />
      <ConfirmDialog
        isVisible={isAsking}
        title={question}
        message={consequence}
        confirmLabel={actionLabel}
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setIsAsking(false)}
      />
    </View>
  );
};

export default ConfirmableHeader;

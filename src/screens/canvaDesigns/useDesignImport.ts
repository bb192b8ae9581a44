import {useEffect, useRef, useState} from 'react';
import type {Media} from '../../lib/api/generatedApi';
import {useAppDispatch} from '../../lib/hooks/useStore';
import {useToast} from '../../lib/hooks/useToast';
import {importDesignPage} from '../../lib/services/designImport';

interface DesignImport {
  importingDesignId: string | null;
  importPage: (designId: string, pageNumber: number) => Promise<void>;
}

/** Leaving the screen cancels the import. */
export const useDesignImport = (
  onImported?: (media: Media) => void,
): DesignImport => {
  const dispatch = useAppDispatch();
  const {showError} = useToast();
  const [importingDesignId, setImportingDesignId] = useState<string | null>(
    null,
  );
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const importPage = async (designId: string, pageNumber: number) => {
    controller.current = new AbortController();
    setImportingDesignId(designId);
    try {
      const media = await dispatch(
        importDesignPage({designId, pageNumber}, controller.current.signal),
      );
      if (media) {
        onImported?.(media);
      }
    } catch (error) {
      showError(error);
    } finally {
      setImportingDesignId(null);
    }
  };

  return {importingDesignId, importPage};
};

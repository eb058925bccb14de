import { useCallback, useEffect, useState } from 'react';

import { applyChoice } from '../../domain/import/applyChoice';
import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';
import { useDiscardWarning } from './useDiscardWarning';

const START_STATE = { step: 'start' };

/**
 * The state of one import. Each `step` has its own fields:
 * - 'start': none
 * - 'questions': `source`, `answers` and `questions`
 * - 'preview': `source`, `answers`, `file` and `proposals`
 * - 'done': `source`, `importId` and `otherSheetNames`
 */
export const useImportFlow = (defaultHouseId) => {
  const { imports } = useServices();
  const [state, setState] = useState(START_STATE);
  const { source, answers, file, proposals, hasChoices = false } = state;
  const confirmDiscard = useDiscardWarning(hasChoices);

  useEffect(() => {
    imports.preloadReader();
  }, [imports]);

  const setProgress = (progress) => setState((current) => ({ ...current, progress }));

  // A transition resolves to the next state, or to a falsy value to keep the current one.
  const { run, error } = useAction(
    async (transition) => {
      try {
        const nextState = await transition();
        if (nextState) setState(nextState);
      } finally {
        setProgress(null);
      }
    },
    { hasInlineError: true },
  );
  const runAfterDiscard = (transition) => run(async () => (await confirmDiscard()) && transition());

  const createPreviewState = async (fields) => ({
    ...fields,
    step: 'preview',
    proposals: await imports.matchRows({ ...fields.file, defaultHouseId }, setProgress),
  });

  const readSource = async (fields) => {
    const result = await imports.readFile(fields.source, fields.answers, setProgress);
    return result.questions
      ? { ...fields, step: 'questions', questions: result.questions }
      : createPreviewState({ ...fields, file: result });
  };

  const pickFile = async () => {
    const newSource = await imports.pickFile();
    return newSource && readSource({ source: newSource, answers: {} });
  };

  const submitAnswers = (newAnswers) => {
    // New columns reset the date orders and decimal marks, so a wrong answer can be corrected.
    const keptAnswers = newAnswers.columns ? { sheet: answers.sheet } : answers;
    return readSource({ source, answers: { ...keptAnswers, ...newAnswers } });
  };

  const editColumns = () => {
    const { columns, fileColumns } = file;
    const question = { id: 'columns', type: 'columns', columns, fileColumns };
    return { ...state, step: 'questions', questions: [question] };
  };

  const saveProposals = async () => ({
    step: 'done',
    source,
    importId: await imports.saveProposals(proposals, setProgress),
    otherSheetNames: file.otherSheetNames,
  });

  // A running transition has taken its proposals, so a choice made meanwhile would be lost.
  const changeRows = useCallback(
    (lines, choice) =>
      setState((current) =>
        current.progress
          ? current
          : {
              ...current,
              proposals: applyChoice(current.proposals, lines, choice),
              hasChoices: true,
            },
      ),
    [],
  );

  return {
    ...state,
    error,
    changeRows,
    pickFile: () => run(pickFile),
    submitAnswers: (newAnswers) => runAfterDiscard(() => submitAnswers(newAnswers)),
    cancelQuestions: () => run(() => (file ? { ...state, step: 'preview' } : START_STATE)),
    editColumns: () => run(editColumns),
    selectSheet: (sheet) => runAfterDiscard(() => readSource({ source, answers: { sheet } })),
    setFileKind: (kind) =>
      runAfterDiscard(() => createPreviewState({ source, answers, file: { ...file, kind } })),
    saveProposals: () => run(saveProposals),
    closeFile: () => runAfterDiscard(() => START_STATE),
  };
};

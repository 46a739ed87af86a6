import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { pickFile } from '../../services/files/pickFile';
import { loadIntake } from '../../store/imports/loadIntake';
import { useLoaded, useTask } from '../useTask';

// Reading a large file holds up the screen, so the screen first says that it is busy.
const afterPaint = () => new Promise((resolve) => setTimeout(resolve, 30));

/**
 * The steps of an import: read a file or some text, look at the `preview`, add it, undo it.
 * `previewOf(text, dayFirst)` and `add(preview, onProgress)` are thunks, and `add` gives its undoing.
 */
export function useImport(kind, { previewOf, add }) {
  const dispatch = useDispatch();
  const intake = useLoaded(loadIntake);
  const task = useTask();
  const [state, setState] = useState({});
  const [progress, setProgress] = useState(null);

  async function show(source) {
    setState({ source });
    await afterPaint();
    setState({ source, preview: await dispatch(previewOf(source.text, source.dayFirst)) });
  }

  async function chooseFile() {
    const picking = pickFile((bytes) => intake.data.checkSize(kind, bytes));
    // Not inside the task: a browser may never say that the person closed the picker.
    if ((await picking.catch(() => true)) === null) return;
    task.run(async () => {
      setState({});
      await show(await picking);
    });
  }

  async function addAll() {
    setProgress(0);
    try {
      setState({ ...state, undo: await dispatch(add(state.preview, setProgress)) });
    } finally {
      setProgress(null);
    }
  }

  async function undoAll() {
    await dispatch(state.undo);
    await show({ ...state.source, wasUndone: true });
  }

  return {
    ...state,
    intake,
    progress,
    isAdded: Boolean(state.undo),
    isBusy: task.isBusy,
    error: task.error,
    chooseFile,
    readText: (text) => task.run(() => show({ text })),
    sayDayFirst: (dayFirst) => task.run(() => show({ ...state.source, dayFirst })),
    add: () => task.run(addAll),
    undo: () => task.run(undoAll),
    clear() {
      task.clearError();
      setState({});
    },
  };
}

import {
  Button,
  type ButtonProps,
  Dialog,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { WriteKey } from '../api/client.ts';
import { ApiForm, type ApiFormProps } from './api-form.tsx';

interface FormDialogProps<Key extends WriteKey, Values extends FieldValues> extends ApiFormProps<
  Key,
  Values
> {
  title: string;
  description?: string;
  maxWidth?: 'xs' | 'sm' | 'md';
}

/** An `ApiForm` in an open dialog. With no inputs it is a confirmation. */
function FormDialog<Key extends WriteKey, Values extends FieldValues>({
  title,
  description,
  maxWidth = 'xs',
  ...form
}: FormDialogProps<Key, Values> & { onClose: () => void }) {
  const [hasInput, setHasInput] = useState(false);
  return (
    <Dialog
      open
      fullWidth
      maxWidth={maxWidth}
      onInput={() => setHasInput(true)}
      onClose={(_, reason) => {
        // A stray click outside the dialog, or Escape, must not discard what was typed.
        if (reason === 'escapeKeyDown' && !hasInput) form.onClose();
      }}
    >
      <DialogTitle>{title}</DialogTitle>
      <DialogContent sx={{ pb: 0, scrollPaddingBottom: 72 }}>
        {description && <DialogContentText sx={{ mb: 1.5 }}>{description}</DialogContentText>}
        <ApiForm {...form} />
      </DialogContent>
    </Dialog>
  );
}

/** A button that opens a `FormDialog`. `isMainAction` makes it the page's one yellow button. */
export function FormDialogButton<Key extends WriteKey, Values extends FieldValues>({
  label,
  isMainAction,
  ...dialog
}: FormDialogProps<Key, Values> & { label: string; isMainAction?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  const appearance: ButtonProps = isMainAction
    ? { variant: 'contained' }
    : { variant: 'outlined', size: 'small', color: dialog.isDestructive ? 'error' : 'primary' };
  return (
    <>
      <Button {...appearance} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      {isOpen && <FormDialog {...dialog} onClose={() => setIsOpen(false)} />}
    </>
  );
}

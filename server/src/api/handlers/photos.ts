import {getAttachment, saveAttachment} from '../../features/photos/photos';
import type {Handlers} from '../handlerTypes';

export const photoHandlers = {
  uploadAttachment: (context, {photo}) => saveAttachment(context, photo),
  getAttachment: (context, {params, query}) =>
    getAttachment(context, params.id, query.size),
} satisfies Partial<Handlers>;

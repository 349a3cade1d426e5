import type * as en from '../en';

export const photos: typeof en.photos = {
  add: '添加照片',
  retake: '重新拍摄',
  view: '查看{{name}}',
  load: '加载{{name}}',
  zoomIn: '放大',
  zoomOut: '缩小',
  uploading: '正在上传',
  source: {camera: '拍照', library: '从相册选择'},
  denied: {camera: '未开启相机权限', library: '未开启相册权限'},
  deniedHint: '请在系统设置中允许路通使用，然后返回。已填写的内容不会丢失。',
  unavailable: {
    camera: '无法使用相机，请从相册选择。',
    library: '无法打开相册，请直接拍照。',
  },
  unreadable_one: '有 {{count}} 张照片无法读取，请重新选择或拍摄。',
  unreadable_other: '有 {{count}} 张照片无法读取，请重新选择或拍摄。',
};

export { channels } from './channels'
export { common } from './common'
export { notices } from './notices'
export { permission } from './permission'

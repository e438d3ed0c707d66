// A file of its own, so that on the web it is a bundle of its own.
export { io } from 'socket.io-client';

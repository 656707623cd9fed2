class AudioError(Exception):
    """The audio of one clip is unusable. The message starts with the kind of problem."""

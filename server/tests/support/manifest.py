def get_manifest(client):
    return client.get("/content/manifest").json


def get_clips(client):
    return {clip["audioKey"]: clip for clip in get_manifest(client)["clips"]}

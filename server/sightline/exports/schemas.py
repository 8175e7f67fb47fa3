from sightline.schemas import Schema


class VerificationLink(Schema):
    url: str
